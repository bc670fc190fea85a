import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import type { PermissionState } from '@/device/permission';

export type CameraProblem = Exclude<PermissionState, 'granted'> | 'failed';

export interface CameraState {
  /** True while the route is focused and the app is in the foreground. */
  isVisible: boolean;
  /** Whether the preview may be mounted. */
  isRunning: boolean;
  problem: CameraProblem | null;
  /** Asks for the permission if it is missing, and clears a failure. */
  startCamera: () => void;
  reportFailure: () => void;
}

/** Reads the permission, and retries a failed camera, each time the caller becomes visible. */
export function useCamera(): CameraState {
  const { camera, foreground } = useServices();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(() => foreground.isForeground());
  const [permission, setPermission] = useState<PermissionState | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isVisible = isFocused && isForeground;

  useEffect(() => foreground.subscribe(setIsForeground), [foreground]);

  useEffect(() => {
    if (!isVisible) return;
    camera.getPermission().then(setPermission, () => setHasFailed(true));
    return () => setHasFailed(false);
  }, [camera, isVisible]);

  function startCamera() {
    setHasFailed(false);
    camera.requestPermission().then(setPermission, () => setHasFailed(true));
  }

  const status = hasFailed ? 'failed' : permission;
  return {
    isVisible,
    isRunning: isVisible && status === 'granted',
    problem: status === 'granted' ? null : status,
    startCamera,
    reportFailure: () => setHasFailed(true),
  };
}
