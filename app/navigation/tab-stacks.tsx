import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/empty-state';
import { CheckResultScreen } from '../screens/main/check/check-result-screen';
import { SerialCheckScreen } from '../screens/main/check/serial-check-screen';
import { GearListScreen } from '../screens/main/gear/gear-list-screen';
import { ItemDetailScreen } from '../screens/main/gear/item-detail-screen';
import { InboxScreen } from '../screens/main/inbox/inbox-screen';
import { ThreadScreen } from '../screens/main/inbox/thread-screen';
import { SplitStack } from './split-stack';
import { Stack, STACK_OPTIONS } from './stack';

export function GearTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <SplitStack
      listRouteName="GearList"
      renderList={openParams => (
        <GearListScreen openItemId={openParams?.itemId} />
      )}
      placeholder={
        <EmptyState
          icon="camera"
          title={t('gear.nothingOpenTitle')}
          message={t('gear.nothingOpenMessage')}
        />
      }
    >
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
    </SplitStack>
  );
}

export function CheckTab(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SerialCheck" component={SerialCheckScreen} />
      <Stack.Screen name="CheckResult" component={CheckResultScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
    </Stack.Navigator>
  );
}

export function InboxTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <SplitStack
      listRouteName="Inbox"
      renderList={openParams => (
        <InboxScreen openThreadId={openParams?.threadId} />
      )}
      placeholder={
        <EmptyState
          icon="comments"
          title={t('inbox.nothingOpenTitle')}
          message={t('inbox.nothingOpenMessage')}
        />
      }
    >
      <Stack.Screen name="Thread" component={ThreadScreen} />
    </SplitStack>
  );
}
