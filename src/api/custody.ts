import type { AxiosInstance } from 'axios';

import { getResponseData } from '@/api/client';
import type {
  ChangeDueTimeRequest,
  CheckInRequest,
  CheckOutRequest,
  MarkFoundRequest,
  ReportMissingRequest,
  Tool,
  ToolNoteRequest,
} from '@/api/generated';

export function createCustodyApi(http: AxiosInstance) {
  return {
    checkOutTool: (toolId: string, body: CheckOutRequest) =>
      http.post<Tool>(`/tools/${toolId}/check-out`, body).then(getResponseData),

    checkInTool: (toolId: string, body: CheckInRequest) =>
      http.post<Tool>(`/tools/${toolId}/check-in`, body).then(getResponseData),

    changeDueTime: (toolId: string, body: ChangeDueTimeRequest) =>
      http.post<Tool>(`/tools/${toolId}/due-time`, body).then(getResponseData),

    reportToolMissing: (toolId: string, body: ReportMissingRequest) =>
      http.post<Tool>(`/tools/${toolId}/report-missing`, body).then(getResponseData),

    markToolFound: (toolId: string, body: MarkFoundRequest) =>
      http.post<Tool>(`/tools/${toolId}/mark-found`, body).then(getResponseData),

    writeOffTool: (toolId: string, body: ToolNoteRequest) =>
      http.post<Tool>(`/tools/${toolId}/write-off`, body).then(getResponseData),
  };
}
