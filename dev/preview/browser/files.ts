import type { Documents } from '@/device/documents';
import { openDownloadStream } from '@/device/download';
import type { LocalFile } from '@/device/local-file';
import { pickSpreadsheet } from '@/device/spreadsheet-picker';

export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

export async function appendFile(
  form: FormData,
  fieldName: string,
  file: LocalFile,
): Promise<void> {
  form.append(fieldName, await readBlob(file.uri), file.name);
}

async function saveAsDownload(file: LocalFile): Promise<void> {
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = file.name;
  link.click();
}

export const documents: Documents = {
  pickSpreadsheet,
  async downloadFile(request) {
    const blob = await new Response(await openDownloadStream(request)).blob();
    return { uri: URL.createObjectURL(blob), name: request.fileName, type: request.mimeType };
  },
  shareFile: saveAsDownload,
  printPdf: saveAsDownload,
};
