import type { AxiosInstance } from 'axios';

import { getResponseData } from './client';
import type {
  CreateInviteRequest,
  Invite,
  InviteBatchRequest,
  InviteBatchResponse,
  InvitePage,
  WriteRequest,
} from './generated';
import type { PageParams } from './pages';

export function createInviteApi(http: AxiosInstance) {
  return {
    listInvites: (params: PageParams) =>
      http.get<InvitePage>('/invites', { params }).then(getResponseData),

    createInvite: (body: CreateInviteRequest) =>
      http.post<Invite>('/invites', body).then(getResponseData),

    createInviteBatch: (body: InviteBatchRequest) =>
      http.post<InviteBatchResponse>('/invites/batch', body).then(getResponseData),

    resendInvite: (inviteId: string, body: WriteRequest) =>
      http.post<Invite>(`/invites/${inviteId}/resend`, body).then(getResponseData),

    revokeInvite: (inviteId: string, body: WriteRequest) =>
      http.post<Invite>(`/invites/${inviteId}/revoke`, body).then(getResponseData),
  };
}
