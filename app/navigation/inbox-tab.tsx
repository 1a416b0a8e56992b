import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/empty-state';
import { useIsWideLayout } from '../hooks/use-layout';
import { InboxScreen } from '../screens/main/inbox/inbox-screen';
import { ThreadScreen } from '../screens/main/inbox/thread-screen';
import { getRouteParam } from './route-params';
import { SplitLayout } from './split-layout';
import { Stack, STACK_OPTIONS } from './stack';

function InboxRoot(): ReactElement {
  const { t } = useTranslation();
  return useIsWideLayout() ? (
    <EmptyState
      icon="comments"
      title={t('inbox.nothingOpenTitle')}
      message={t('inbox.nothingOpenMessage')}
    />
  ) : (
    <InboxScreen />
  );
}

export function InboxTab(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      layout={({ state, children }) => (
        <SplitLayout
          list={
            <InboxScreen
              openThreadId={getRouteParam(state.routes.at(-1), 'threadId')}
            />
          }
        >
          {children}
        </SplitLayout>
      )}
    >
      <Stack.Screen name="Inbox" component={InboxRoot} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
    </Stack.Navigator>
  );
}
