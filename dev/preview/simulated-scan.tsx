import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import type { Camera } from '@/device/camera';
import type { CameraPreviewProps } from '@/device/camera-preview';

const usePendingScan = create<{ value: string | null }>(() => ({ value: null }));

let scannerCount = 0;

function registerScanner(): () => void {
  scannerCount += 1;
  return () => {
    scannerCount -= 1;
  };
}

/** Hands `value` to the scanner on screen, or opens the Scan tab for it. */
export function simulateScan(value: string): void {
  usePendingScan.setState({ value });
  if (scannerCount === 0) router.navigate('/scan');
}

export function addSimulatedScans(camera: Camera): Camera {
  function Preview(props: CameraPreviewProps): ReactElement {
    const { onScan } = props;
    const { value } = usePendingScan();
    const isScanning = onScan !== undefined;

    useEffect(() => (isScanning ? registerScanner() : undefined), [isScanning]);
    useEffect(() => {
      if (value === null || !onScan) return;
      usePendingScan.setState({ value: null });
      onScan({ value, bounds: null });
    }, [value, onScan]);

    return <camera.Preview {...props} />;
  }

  return { ...camera, Preview };
}
