import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import type { PermissionState } from '@/device/permission';

/** `permission` is null until first read, and is read again on each focus and foreground. */
export function useNotificationPermission() {
  const { reminders, foreground } = useServices();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<PermissionState | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const readPermission = () => void reminders.getPermission().then(setPermission);
    readPermission();
    return foreground.subscribe((isForeground) => {
      if (isForeground) readPermission();
    });
  }, [isFocused, reminders, foreground]);

  return { permission, requestPermission: () => reminders.requestPermission().then(setPermission) };
}
