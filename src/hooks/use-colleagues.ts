import { queryOptions, useQuery } from '@tanstack/react-query';

import type { Api } from '@/api/api';
import { fetchAllPages } from '@/api/pages';
import { queryKeys } from '@/api/query-keys';
import { useApi } from '@/hooks/use-api';
import { useSession } from '@/hooks/use-session';

function createColleaguesQuery(api: Api) {
  return queryOptions({
    queryKey: queryKeys.colleagues,
    queryFn: () => fetchAllPages(api.listColleagues),
  });
}

/** The organisation's active users, including the signed-in one, sorted by name. */
export function useColleagues() {
  return useQuery(createColleaguesQuery(useApi()));
}

/** Keeps an admin's copy of the list current, for a check-out to someone else without signal. */
export function useColleagueSync(): void {
  const { isAdmin } = useSession();
  useQuery({ ...createColleaguesQuery(useApi()), enabled: isAdmin, notifyOnChangeProps: [] });
}
