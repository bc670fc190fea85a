import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { CameraView } from 'expo-camera';

import { createBrowserServices } from './browser/browser-services';
import { sampleCamera } from './browser/sample-camera';
import { installSystemFont } from './browser/system-font';
import { startTestApp } from './browser/test-entry';
import { webcam } from './browser/webcam';
import { Preview } from './preview';
import { selectBackend } from './select-backend';
import { addSimulatedScans } from './simulated-scan';

async function startPreview(): Promise<void> {
  const backend = selectBackend(location.hostname);
  const hasWebcam = await CameraView.isAvailableAsync();
  const camera = addSimulatedScans(hasWebcam ? webcam : sampleCamera);
  const services = { ...createBrowserServices(backend.connection), camera };
  registerRootComponent(() => <Preview backend={backend} services={services} />);
}

installSystemFont();
void (window.testOptions ? startTestApp(window.testOptions) : startPreview());
