import { threadRoutes } from '@kitwarden/contract/routes/threads';
import type { Thread } from '@kitwarden/contract/threads';
import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { type ReactElement, useEffect } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { refreshThreads, useMessagesQuery } from '../../api/thread-queries';
import { useAccount } from '../../store/account-context';
import { useNotificationStore } from '../../store/notification-store';
import { CENTERED_COLUMN, GAP } from '../../theme/metrics';
import { LoadState } from '../common/load-state';
import { MessageBubble } from './message-bubble';

/** Marks the messages that it shows as read. */
export function MessageList({ thread }: { thread: Thread }): ReactElement {
  const { api, queryClient } = useAccount();
  const query = useMessagesQuery(thread.id);
  const messages = query.data?.pages.flatMap(page => page.messages);
  const messageId = messages?.[0]?.id;
  const isFocused = useIsFocused();
  const shouldMarkRead = isFocused && thread.unreadCount > 0;

  useEffect(() => {
    if (isFocused) {
      useNotificationStore.setState({ visibleThreadId: thread.id });
      return () => useNotificationStore.setState({ visibleThreadId: null });
    }
  }, [isFocused, thread.id]);

  useEffect(() => {
    if (shouldMarkRead && messageId) {
      // On failure the thread only stays unread until it is next opened.
      api
        .callRoute(threadRoutes.markThreadRead, {
          params: { id: thread.id },
          body: { messageId },
        })
        .then(() => refreshThreads(queryClient), noop);
    }
  }, [api, queryClient, thread.id, messageId, shouldMarkRead]);

  if (!messages) {
    return <LoadState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <FlatList
      inverted
      focusable
      data={messages}
      renderItem={({ item, index }) => (
        <MessageBubble message={item} previousMessage={messages[index + 1]} />
      )}
      onEndReached={() =>
        query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...CENTERED_COLUMN, padding: GAP },
});
