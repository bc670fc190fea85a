import type { AxiosInstance } from 'axios';

import { getResponseData } from '@/api/client';
import type { FileRequest } from '@/api/downloads';
import type { BindLabelsRequest, BindLabelsResponse, LabelPdfRequest } from '@/api/generated';

export function createLabelApi(http: AxiosInstance) {
  return {
    bindLabels: (body: BindLabelsRequest) =>
      http.post<BindLabelsResponse>('/labels/bind', body).then(getResponseData),
  };
}

export function buildLabelFileRequest(body: LabelPdfRequest, fileStem: string): FileRequest {
  return { path: '/labels/pdf', body, fileName: `${fileStem}.pdf`, mimeType: 'application/pdf' };
}
