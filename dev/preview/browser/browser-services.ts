import type { ApiConnection } from '@/device/api-connection';
import { foregroundMonitor } from '@/device/foreground-monitor';
import { clearImageCache } from '@/device/image-cache';
import type { NetworkMonitor } from '@/device/network-monitor';
import type { Services } from '@/device/services';

import { createMemoryReminders } from '../../memory-reminders';

import { DateTimePicker } from './date-time-picker';
import { appendFile, documents } from './files';
import { photoStore } from './photo-store';
import { storage, tokenStore } from './storage';
import { webcam } from './webcam';

const network: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

export function createBrowserServices(api: ApiConnection): Services {
  return {
    api,
    storage,
    tokenStore,
    photoStore,
    camera: webcam,
    network,
    foreground: foregroundMonitor,
    reminders: createMemoryReminders(),
    documents,
    DateTimePicker,
    appendFile,
    createUuid: () => crypto.randomUUID(),
    clearImageCache,
    openSettings: async () => window.alert('On a phone, this opens Pegboard in Settings.'),
  };
}
