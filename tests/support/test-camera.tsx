import { act } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { Camera } from '@/device/camera';
import type { CameraPreviewProps, ScannedCode } from '@/device/camera-preview';
import type { PermissionState } from '@/device/permission';

export interface TestCamera extends Camera {
  permission: PermissionState;
  /** What the user answers when asked for permission. */
  permissionAnswer: PermissionState;
  /** The props of each mounted preview. */
  previews: Set<CameraPreviewProps>;
  scanCode(value: string, bounds?: ScannedCode['bounds']): Promise<void>;
}

export function createTestCamera(): TestCamera {
  const previews = new Set<CameraPreviewProps>();
  let photoCount = 0;

  async function takePhoto() {
    photoCount += 1;
    return `file:///cache/photo-${photoCount}.jpg`;
  }

  function Preview({ ref, ...props }: CameraPreviewProps) {
    const reportReady = useEffectEvent(() => props.onReady?.());
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => reportReady(), []);
    useEffect(() => {
      previews.add(props);
      return () => void previews.delete(props);
    });
    return null;
  }

  const camera: TestCamera = {
    permission: 'granted',
    permissionAnswer: 'granted',
    previews,
    Preview,
    getPermission: async () => camera.permission,
    async requestPermission() {
      camera.permission = camera.permissionAnswer;
      return camera.permission;
    },
    scanCode: (value, bounds = null) =>
      act(async () => [...previews].forEach((preview) => preview.onScan?.({ value, bounds }))),
  };
  return camera;
}
