import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { type DownloadRequest, openDownloadStream } from '@/device/download';
import type { LocalFile } from '@/device/local-file';
import { type PickedFile, pickSpreadsheet } from '@/device/spreadsheet-picker';

export interface Documents {
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** Streams a response into the cache directory. Rejects with `DownloadError` on a refusal. */
  downloadFile(request: DownloadRequest): Promise<LocalFile>;
  shareFile(file: LocalFile): Promise<void>;
  /** Also resolves when the user closes the print dialog without printing. */
  printPdf(file: LocalFile): Promise<void>;
}

async function downloadFile(request: DownloadRequest): Promise<LocalFile> {
  const stream = await openDownloadStream(request);
  const file = new File(Paths.cache, 'downloads', request.fileName);
  file.create({ intermediates: true, overwrite: true });
  await stream.pipeTo(file.writableStream());
  return { uri: file.uri, name: request.fileName, type: request.mimeType };
}

async function printPdf(file: LocalFile): Promise<void> {
  try {
    await printAsync({ uri: file.uri });
  } catch (error) {
    // iOS rejects with this code when the user cancels.
    const isCancelled =
      error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!isCancelled) throw error;
  }
}

export const documents: Documents = {
  pickSpreadsheet,
  downloadFile,
  shareFile: (file) => shareAsync(file.uri, { mimeType: file.type, dialogTitle: file.name }),
  printPdf,
};
