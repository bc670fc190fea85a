import type { AxiosInstance } from 'axios';

import { getResponseData } from '@/api/client';
import type {
  CreateInviteRequest,
  Invite,
  InviteBatchRequest,
  InviteBatchResponse,
  InvitePage,
  WriteRequest,
} from '@/api/generated';
import type { PageParams } from '@/api/pages';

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
