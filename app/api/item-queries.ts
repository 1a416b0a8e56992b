import type { FlagActivity } from '@kitwarden/contract/flags';
import type { Item } from '@kitwarden/contract/items';
import type { RouteOutput } from '@kitwarden/contract/route';
import { flagRoutes } from '@kitwarden/contract/routes/flags';
import { itemRoutes } from '@kitwarden/contract/routes/items';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './api-context';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

const FLAG_ACTIVITY_REFRESH_MS = 60_000;

export function useDeletedItemsQuery(): PagedQuery<
  RouteOutput<typeof itemRoutes.listDeletedItems>
> {
  const api = useApi();
  return usePagedQuery(['deletedItems'], cursor =>
    api.callRoute(itemRoutes.listDeletedItems, { query: { cursor } }),
  );
}

/** The events that are older than those in `item.history`. */
export function useOlderHistoryQuery({
  id,
  historyCursor,
}: Item): PagedQuery<RouteOutput<typeof itemRoutes.listHistory>> {
  const api = useApi();
  return usePagedQuery(
    ['history', id, historyCursor],
    cursor =>
      api.callRoute(itemRoutes.listHistory, {
        params: { id },
        query: { cursor },
      }),
    {
      enabled: historyCursor !== null,
      firstCursor: historyCursor ?? undefined,
    },
  );
}

export function useFlagActivityQuery(
  itemId: string,
  flagId: string,
): UseQueryResult<FlagActivity> {
  const api = useApi();
  return useQuery({
    queryKey: ['flagActivity', flagId],
    queryFn: () =>
      api.callRoute(flagRoutes.getFlagActivity, { params: { id: itemId } }),
    refetchInterval: FLAG_ACTIVITY_REFRESH_MS,
  });
}
