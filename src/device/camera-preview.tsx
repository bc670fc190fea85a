import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { compressPhoto } from '@/device/photo-compression';

export interface ScannedCode {
  value: string;
  /** In the preview's own coordinates; null when the decoder reports no position. */
  bounds: { x: number; y: number; width: number; height: number } | null;
}

export interface CameraHandle {
  /** Returns the URI of a compressed JPEG in the cache directory. Call it after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  isTorchOn?: boolean;
  /** Fires repeatedly while a code is in view. Adding or removing it restarts Android's camera. */
  onScan?: (code: ScannedCode) => void;
  onReady?: () => void;
  onError?: (message: string) => void;
}

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'code128', 'code39', 'datamatrix'],
};

/** The back camera. Only one preview can run at a time, so unmount it when it loses focus. */
export function CameraPreview({
  ref,
  style,
  isTorchOn = false,
  onScan,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await viewRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePhoto was called on an unmounted CameraPreview');
      return compressPhoto(picture.uri);
    },
  }));

  // iOS omits `bounds` for Code 39, and a code with binary content has no `data`.
  function reportScan({ data, bounds }: Partial<BarcodeScanningResult>): void {
    if (!data) return;
    const hasBounds = bounds !== undefined && bounds.size.width > 0;
    onScan?.({ value: data, bounds: hasBounds ? { ...bounds.origin, ...bounds.size } : null });
  }

  return (
    <CameraView
      ref={viewRef}
      style={style}
      facing="back"
      // With rotation locked, iOS would otherwise save a landscape photo on its side.
      responsiveOrientationWhenOrientationLocked={!onScan}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onScan && reportScan}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(message)}
    />
  );
}
