import type { ComponentType } from 'react';

import type { ApiConnection } from './api-connection';
import type { Camera } from './camera';
import type { DateTimePickerProps } from './date-time-picker';
import type { Documents } from './documents';
import type { ForegroundMonitor } from './foreground-monitor';
import type { KeyValueStorage } from './key-value-storage';
import type { LocalFile } from './local-file';
import type { NetworkMonitor } from './network-monitor';
import type { PhotoStore } from './photo-store';
import type { Reminders } from './reminders';
import type { TokenStore } from './token-store';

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
