import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import type { ApiConnection } from './api-connection';
import { camera } from './camera';
import { DateTimePicker } from './date-time-picker';
import { documents } from './documents';
import { foregroundMonitor } from './foreground-monitor';
import { clearImageCache } from './image-cache';
import { keyValueStorage } from './key-value-storage';
import { appendFile } from './local-file';
import { createNetworkMonitor } from './network-monitor';
import { photoStore } from './photo-store';
import { createReminders } from './reminders';
import type { Services } from './services';
import { tokenStore } from './token-store';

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
