import { AppState } from 'react-native';

import type { Unsubscribe } from '@/device/subscription';

export interface ForegroundMonitor {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

// iOS reports `inactive` while a permission prompt or Control Centre covers the running app.
export const foregroundMonitor: ForegroundMonitor = {
  isForeground: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state !== 'background');
    });
    return () => subscription.remove();
  },
};
