import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/device/date-time-picker';
import type { Documents } from '@/device/documents';
import type { DownloadRequest } from '@/device/download';
import type { Services } from '@/device/services';

import type { FakeApi } from '../../dev/fake-api';
import { createMemoryReminders } from '../../dev/memory-reminders';

import {
  createMemoryPhotoStore,
  createMemoryStorage,
  createMemoryTokenStore,
  createMonitor,
} from './memory-stores';
import { createTestCamera } from './test-camera';

/** A test picks a value by entering a local time, such as `2027-07-12T09:00`, into this input. */
function TestDateTimePicker({ accessibilityLabel, onChange }: DateTimePickerProps) {
  return (
    <TextInput aria-label={accessibilityLabel} onChangeText={(text) => onChange(new Date(text))} />
  );
}

function createForegroundMonitor() {
  const monitor = createMonitor();
  let isForeground = true;
  monitor.subscribe((value) => {
    isForeground = value;
  });
  return { ...monitor, isForeground: () => isForeground };
}

export function createTestServices(fakeApi: FakeApi) {
  return {
    api: fakeApi.connection,
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    photoStore: createMemoryPhotoStore(),
    camera: createTestCamera(),
    network: createMonitor(),
    foreground: createForegroundMonitor(),
    reminders: createMemoryReminders(),
    documents: {
      pickSpreadsheet: jest.fn<ReturnType<Documents['pickSpreadsheet']>, []>(),
      downloadFile: jest.fn(async ({ fileName, mimeType }: DownloadRequest) => ({
        uri: `file:///cache/${fileName}`,
        name: fileName,
        type: mimeType,
      })),
      shareFile: jest.fn(),
      printPdf: jest.fn(),
    },
    DateTimePicker: TestDateTimePicker,
    appendFile: async (form, fieldName, file) => form.append(fieldName, file.uri),
    createUuid: () => randomUUID(),
    clearImageCache: jest.fn(),
    openSettings: jest.fn(),
  } satisfies Services;
}
