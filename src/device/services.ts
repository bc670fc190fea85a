import type { ComponentType } from 'react';

import type { ApiConnection } from '@/device/api-connection';
import type { Camera } from '@/device/camera';
import type { DateTimePickerProps } from '@/device/date-time-picker';
import type { Documents } from '@/device/documents';
import type { ForegroundMonitor } from '@/device/foreground-monitor';
import type { KeyValueStorage } from '@/device/key-value-storage';
import type { LocalFile } from '@/device/local-file';
import type { NetworkMonitor } from '@/device/network-monitor';
import type { PhotoStore } from '@/device/photo-store';
import type { Reminders } from '@/device/reminders';
import type { TokenStore } from '@/device/token-store';

/** Everything that the app needs from outside JavaScript. The entry point supplies it. */
export interface Services {
  api: ApiConnection;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  photoStore: PhotoStore;
  camera: Camera;
  network: NetworkMonitor;
  foreground: ForegroundMonitor;
  reminders: Reminders;
  documents: Documents;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  appendFile: (form: FormData, fieldName: string, file: LocalFile) => Promise<void>;
  createUuid: () => string;
  clearImageCache: () => Promise<void>;
  /** Opens this app's page in the system's Settings. */
  openSettings: () => Promise<void>;
}
