import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { camera } from '@/device/camera';
import { createDeviceServices } from '@/device/device-services';

import { Preview } from './preview';
import { selectBackend } from './select-backend';
import { addSimulatedScans } from './simulated-scan';

// The dev server runs on the computer that served this bundle.
const backend = selectBackend(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname);
const services = { ...createDeviceServices(backend.connection), camera: addSimulatedScans(camera) };

registerRootComponent(() => <Preview backend={backend} services={services} />);
