import { useEffect, useRef, useState } from 'react';
import type { LayoutRectangle } from 'react-native';

import type { ScannedCode } from '@/device/camera-preview';
import { triggerScanHaptic } from '@/device/haptics';
import { ABSENCE_TIMEOUT_MS, getCodePosition, ScanFilter } from '@/lib/scan-filter';

/** After a longer interruption, the same label is a new scan: the user has come to return it. */
const MAX_INTERRUPTION_MS = 5 * 60_000;

interface ScanFilterOptions {
  /** False while the camera is off or the scanner is paused. */
  isScanning: boolean;
  frame: LayoutRectangle | null;
  onScan: (value: string) => void;
}

/** Connects a camera preview to a `ScanFilter`, so that `onScan` fires once for each label. */
export function useScanFilter({ isScanning, frame, onScan }: ScanFilterOptions) {
  const [filter] = useState(() => new ScanFilter());
  const [repeatedValue, setRepeatedValue] = useState<string | null>(null);
  // In epoch milliseconds, because `performance.now` can stop while the phone sleeps.
  const interruptedAtRef = useRef<number | null>(null);
  const absenceTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (!isScanning) return;
    const interruptedAt = interruptedAtRef.current ?? Date.now();
    if (Date.now() - interruptedAt > MAX_INTERRUPTION_MS) filter.clearCodes();
    filter.resumeTimeouts(performance.now());
    return () => {
      filter.suspendTimeouts(performance.now());
      interruptedAtRef.current = Date.now();
      clearTimeout(absenceTimerRef.current);
      setRepeatedValue(null);
    };
  }, [filter, isScanning]);

  function reportScan(value: string) {
    interruptedAtRef.current = null;
    setRepeatedValue(null);
    triggerScanHaptic();
    onScan(value);
  }

  function handleDetection({ value, bounds }: ScannedCode) {
    if (!isScanning) return;
    const kind = filter.classifyDetection(value, getCodePosition(bounds, frame), performance.now());
    if (kind === 'new') reportScan(value);
    if (kind === 'repeat' && interruptedAtRef.current !== null) {
      setRepeatedValue(value);
      clearTimeout(absenceTimerRef.current);
      absenceTimerRef.current = setTimeout(() => setRepeatedValue(null), ABSENCE_TIMEOUT_MS);
    }
  }

  function handleCameraReady() {
    if (isScanning) filter.resumeTimeouts(performance.now());
  }

  return {
    handleDetection,
    handleCameraReady,
    /** Set while the label from before an interruption is still in view, and so is ignored. */
    repeatScan: repeatedValue === null ? null : () => reportScan(repeatedValue),
  };
}
