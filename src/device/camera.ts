import { Camera as ExpoCamera } from 'expo-camera';
import type { ComponentType } from 'react';

import { CameraPreview, type CameraPreviewProps } from '@/device/camera-preview';
import { getPermissionState, type PermissionState } from '@/device/permission';

export interface Camera {
  /** Read it again on foreground: the user may have changed it in Settings. */
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  Preview: ComponentType<CameraPreviewProps>;
}

export const camera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(getPermissionState),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(getPermissionState),
  Preview: CameraPreview,
};
