import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

export function usePagedQuery<Page extends { nextCursor: string | null }>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page>,
  {
    enabled = true,
    firstCursor,
  }: { enabled?: boolean; firstCursor?: string } = {},
): PagedQuery<Page> {
  return useInfiniteQuery({
    queryKey,
    enabled,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: firstCursor,
    getNextPageParam: page => page.nextCursor,
  });
}
