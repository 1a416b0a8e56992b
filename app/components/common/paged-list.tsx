import type { ReactElement } from 'react';
import type { PagedQuery } from '../../api/use-paged-query';
import { CardList } from './card-list';
import { LoadState } from './load-state';

interface PagedListProps<Entry> {
  query: PagedQuery<unknown>;
  entries: Entry[];
  renderEntry: (entry: Entry) => ReactElement;
  emptyState?: ReactElement;
}

/** A server-side list with its loading, error and empty states. */
export function PagedList<Entry extends { id: string }>({
  query,
  entries,
  renderEntry,
  emptyState,
}: PagedListProps<Entry>): ReactElement {
  const isIncomplete =
    query.isLoading || query.isFetchingNextPage || query.isError;
  return (
    <CardList
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => renderEntry(item)}
      onRefresh={query.isEnabled ? query.refetch : undefined}
      onEndReached={() =>
        query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })
      }
      ListEmptyComponent={query.isSuccess ? emptyState : null}
      ListFooterComponent={
        isIncomplete ? (
          <LoadState
            error={query.error}
            onRetry={
              query.isFetchNextPageError ? query.fetchNextPage : query.refetch
            }
          />
        ) : null
      }
    />
  );
}
