import type { AxiosInstance } from 'axios';

import { getResponseData } from '@/api/client';
import type { ImportReport, ImportToolsRequest } from '@/api/generated';
import type { LocalFile } from '@/device/local-file';
import type { Services } from '@/device/services';
import type { ColumnMapping } from '@/lib/import-report';

export interface ImportRequest extends Omit<ImportToolsRequest, 'file' | 'column_mapping'> {
  file: LocalFile;
  column_mapping?: ColumnMapping;
}

// Enough to send 10 MB at 300 kbit/s.
const IMPORT_TIMEOUT_MS = 5 * 60_000;

export function createImportApi(http: AxiosInstance, appendFile: Services['appendFile']) {
  return {
    /** `onProgress` receives the uploaded fraction of the request, from 0 to 1. */
    importTools: async (
      { file, ...fields }: ImportRequest,
      onProgress: (value: number) => void,
    ) => {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        if (value === undefined || value === null) continue;
        form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
      }
      await appendFile(form, 'file', file);
      return http
        .postForm<ImportReport>('/imports/tools', form, {
          timeout: IMPORT_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        })
        .then(getResponseData);
    },
  };
}
