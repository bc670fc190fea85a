import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import type { ApiConnection } from '@/device/api-connection';
import { camera } from '@/device/camera';
import { DateTimePicker } from '@/device/date-time-picker';
import { documents } from '@/device/documents';
import { foregroundMonitor } from '@/device/foreground-monitor';
import { clearImageCache } from '@/device/image-cache';
import { keyValueStorage } from '@/device/key-value-storage';
import { appendFile } from '@/device/local-file';
import { createNetworkMonitor } from '@/device/network-monitor';
import { photoStore } from '@/device/photo-store';
import { createReminders } from '@/device/reminders';
import type { Services } from '@/device/services';
import { tokenStore } from '@/device/token-store';

export function createDeviceServices(api: ApiConnection): Services {
  return {
    api,
    storage: keyValueStorage,
    tokenStore,
    photoStore,
    camera,
    network: createNetworkMonitor(),
    foreground: foregroundMonitor,
    reminders: createReminders(),
    documents,
    DateTimePicker,
    appendFile,
    createUuid: randomUUID,
    clearImageCache,
    openSettings,
  };
}
