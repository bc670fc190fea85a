import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { CheckInAndDeactivateRequest, UpdateUserRequest, User } from '@/api/generated';
import { fetchAllPages } from '@/api/pages';
import { queryKeys } from '@/api/query-keys';
import { useApi } from '@/hooks/use-api';
import { useOnlineWrite, type WriteFields } from '@/hooks/use-online-write';

/** Active and deactivated users, sorted by name. For admins only. */
export function useUsers() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.users, queryFn: () => fetchAllPages(api.listUsers) });
}

/** Starts from the user's row in the list, so that it has data at once, and offline. */
export function useUserDetail(userId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.userDetail(userId),
    queryFn: () => api.getUser(userId),
    initialData: () =>
      queryClient.getQueryData<User[]>(queryKeys.users)?.find(({ id }) => id === userId),
    initialDataUpdatedAt: () => queryClient.getQueryState(queryKeys.users)?.dataUpdatedAt,
  });
}

function useCacheUser(): (user: User) => User {
  const queryClient = useQueryClient();
  return (user) => {
    queryClient.setQueryData<User>(queryKeys.userDetail(user.id), user);
    return user;
  };
}

export function useUpdateUser(userId: string) {
  const cacheUser = useCacheUser();
  return useOnlineWrite((fields: WriteFields<UpdateUserRequest>, { api, clientId }) =>
    api.updateUser(userId, { ...fields, client_id: clientId }).then(cacheUser),
  );
}

export function useCheckInAndDeactivate(userId: string) {
  const cacheUser = useCacheUser();
  return useOnlineWrite((fields: WriteFields<CheckInAndDeactivateRequest>, { api, clientId }) =>
    api.checkInAndDeactivateUser(userId, { ...fields, client_id: clientId }).then(cacheUser),
  );
}
