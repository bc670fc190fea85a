import type { AxiosInstance } from 'axios';

import { getResponseData } from '@/api/client';
import type {
  CreateToolRequest,
  Tool,
  ToolDetail,
  ToolNoteRequest,
  ToolPage,
  UpdateToolRequest,
} from '@/api/generated';
import type { PageParams } from '@/api/pages';

export function createToolApi(http: AxiosInstance) {
  return {
    listTools: (params: PageParams) =>
      http.get<ToolPage>('/tools', { params }).then(getResponseData),

    getTool: (toolId: string) => http.get<ToolDetail>(`/tools/${toolId}`).then(getResponseData),

    createTool: (body: CreateToolRequest) => http.post<Tool>('/tools', body).then(getResponseData),

    updateTool: (toolId: string, body: UpdateToolRequest) =>
      http.patch<Tool>(`/tools/${toolId}`, body).then(getResponseData),

    retireTool: (toolId: string, body: ToolNoteRequest) =>
      http.post<Tool>(`/tools/${toolId}/retire`, body).then(getResponseData),

    confirmToolGood: (toolId: string, body: ToolNoteRequest) =>
      http.post<Tool>(`/tools/${toolId}/confirm-good`, body).then(getResponseData),
  };
}
