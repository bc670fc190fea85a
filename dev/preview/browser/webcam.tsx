import { prepareZXingModule } from 'barcode-detector';
import { type ReactElement, useEffect, useRef } from 'react';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import { type Camera, camera } from '@/device/camera';
import { CameraPreview, type CameraPreviewProps, type ScannedCode } from '@/device/camera-preview';
import type { PermissionState } from '@/device/permission';

// expo-camera's decoder otherwise loads its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

/** In a browser, expo-camera keeps its first scan callback and scales `bounds` wrongly. */
function WebcamPreview({ onScan, ...props }: CameraPreviewProps): ReactElement {
  const onScanRef = useRef(onScan);
  useEffect(() => {
    onScanRef.current = onScan;
  });

  function reportScan({ value }: ScannedCode): void {
    onScanRef.current?.({ value, bounds: null });
  }

  return <CameraPreview {...props} onScan={onScan && reportScan} />;
}

/** A browser never prompts again after a refusal. */
function mapDeniedToBlocked(state: PermissionState): PermissionState {
  return state === 'denied' ? 'blocked' : state;
}

export const webcam: Camera = {
  getPermission: () => camera.getPermission().then(mapDeniedToBlocked),
  requestPermission: () => camera.requestPermission().then(mapDeniedToBlocked),
  Preview: WebcamPreview,
};
