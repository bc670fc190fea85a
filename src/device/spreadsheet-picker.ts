import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from '@/device/local-file';

// Android's file providers disagree on the type of a CSV file; the server reads the content.
const SPREADSHEET_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/csv',
  'application/octet-stream',
  'text/*',
];

export interface PickedFile extends LocalFile {
  /** Null when the file's provider does not report it. */
  byteCount: number | null;
}

/** Returns null if the user cancels. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: SPREADSHEET_TYPES });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    // Android refuses a multipart file that has no type.
    type: asset.mimeType || 'application/octet-stream',
    byteCount: asset.size ?? null,
  };
}
