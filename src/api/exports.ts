import type { AxiosInstance } from 'axios';

import { getResponseData } from '@/api/client';
import type { FileRequest } from '@/api/downloads';
import type { ExportFormat, ExportRowCounts } from '@/api/generated';
import type { EventFilter } from '@/lib/pending-rows';

export type ExportResource = 'tools' | 'events' | 'tickets';

export interface ExportRequest {
  resource: ExportResource;
  format: ExportFormat;
  /** Applies to events only. */
  filter: EventFilter;
  fileStem: string;
}

const MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export function createExportApi(http: AxiosInstance) {
  return {
    countExportRows: (params: EventFilter) =>
      http.get<ExportRowCounts>('/exports/counts', { params }).then(getResponseData),
  };
}

export function buildExportFileRequest(request: ExportRequest): FileRequest {
  const { resource, format, filter, fileStem } = request;
  return {
    path: `/exports/${resource}`,
    params: { ...filter, format },
    fileName: `${fileStem}.${format}`,
    mimeType: MIME_TYPES[format],
  };
}
