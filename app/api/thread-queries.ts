import type { RouteOutput } from '@kitwarden/contract/route';
import { threadRoutes } from '@kitwarden/contract/routes/threads';
import type { Thread } from '@kitwarden/contract/threads';
import {
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './api-context';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

const THREADS_KEY = 'threads';

/** Refetches every thread, message and block query that is on screen. */
export async function refreshThreads(queryClient: QueryClient): Promise<void> {
  const filter = { queryKey: [THREADS_KEY] };
  // Invalidation alone would keep a first fetch that began before the change.
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

export function useThreadsQuery(): PagedQuery<
  RouteOutput<typeof threadRoutes.listThreads>
> {
  const api = useApi();
  return usePagedQuery([THREADS_KEY, 'list'], cursor =>
    api.callRoute(threadRoutes.listThreads, { query: { cursor } }),
  );
}

/** By flag, the result is null until the checker has written the first message. */
export function useThreadQuery(
  reference: { threadId: string } | { flagId: string },
): UseQueryResult<Thread | null> {
  const api = useApi();
  return useQuery({
    queryKey: [THREADS_KEY, 'thread', reference],
    async queryFn() {
      if ('threadId' in reference) {
        return api.callRoute(threadRoutes.getThread, {
          params: { id: reference.threadId },
        });
      }
      const { threads } = await api.callRoute(threadRoutes.listThreads, {
        query: { flagId: reference.flagId },
      });
      return threads[0] ?? null;
    },
  });
}

export function useMessagesQuery(
  threadId: string,
): PagedQuery<RouteOutput<typeof threadRoutes.listMessages>> {
  const api = useApi();
  return usePagedQuery([THREADS_KEY, 'messages', threadId], cursor =>
    api.callRoute(threadRoutes.listMessages, {
      params: { id: threadId },
      query: { cursor },
    }),
  );
}

export function useBlocksQuery(): PagedQuery<
  RouteOutput<typeof threadRoutes.listBlocks>
> {
  const api = useApi();
  return usePagedQuery([THREADS_KEY, 'blocks'], cursor =>
    api.callRoute(threadRoutes.listBlocks, { query: { cursor } }),
  );
}
