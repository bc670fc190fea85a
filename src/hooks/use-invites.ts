import { useQuery } from '@tanstack/react-query';

import type { CreateInviteRequest, InviteBatchRequest } from '@/api/generated';
import { fetchAllPages } from '@/api/pages';
import { queryKeys } from '@/api/query-keys';
import { useApi } from '@/hooks/use-api';
import { useOnlineWrite, type WriteFields } from '@/hooks/use-online-write';

/** Pending invites, sorted by email address. For admins only. */
export function useInvites() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.invites, queryFn: () => fetchAllPages(api.listInvites) });
}

export function useCreateInvite() {
  return useOnlineWrite((fields: WriteFields<CreateInviteRequest>, { api, clientId }) =>
    api.createInvite({ ...fields, client_id: clientId }),
  );
}

export function useCreateInviteBatch() {
  return useOnlineWrite((fields: WriteFields<InviteBatchRequest>, { api, clientId }) =>
    api.createInviteBatch({ ...fields, client_id: clientId }),
  );
}

export function useResendInvite(inviteId: string) {
  return useOnlineWrite((_input: void, { api, clientId }) =>
    api.resendInvite(inviteId, { client_id: clientId }),
  );
}

export function useRevokeInvite(inviteId: string) {
  return useOnlineWrite((_input: void, { api, clientId }) =>
    api.revokeInvite(inviteId, { client_id: clientId }),
  );
}
