import { registerRootComponent } from 'expo';

import { subscribeToChanges } from '@/api/socket';
import { createDeviceServices } from '@/device/device-services';
import { Root } from '@/root';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services = createDeviceServices({
  baseUrl: apiUrl.replace(/\/+$/, ''),
  adapter: 'xhr',
  subscribeToChanges,
});

registerRootComponent(() => <Root services={services} />);
