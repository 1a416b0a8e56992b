import type { ReactElement } from 'react';
import { AliasScreen } from '../screens/auth/alias-screen';
import { DocumentScreen } from '../screens/main/gear/document-screen';
import { ImportScreen } from '../screens/main/gear/import-screen';
import { ItemDetailScreen } from '../screens/main/gear/item-detail-screen';
import { ItemEditorScreen } from '../screens/main/gear/item-editor-screen';
import { ItemHistoryScreen } from '../screens/main/gear/item-history-screen';
import { OverviewScreen } from '../screens/main/gear/overview-screen';
import { PhotoScreen } from '../screens/main/gear/photo-screen';
import { TransferAcceptScreen } from '../screens/main/gear/transfer-accept-screen';
import { TransferScreen } from '../screens/main/gear/transfer-screen';
import { ThreadScreen } from '../screens/main/inbox/thread-screen';
import { ArchivedItemsScreen } from '../screens/main/settings/archived-items-screen';
import { BlockedUsersScreen } from '../screens/main/settings/blocked-users-screen';
import { DeletedItemsScreen } from '../screens/main/settings/deleted-items-screen';
import { PrivacyScreen } from '../screens/main/settings/privacy-screen';
import { SyncQueueScreen } from '../screens/main/settings/sync-queue-screen';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './tab-navigator';

// A swipe back from anywhere would compete with panning a zoomed file.
const VIEWER_OPTIONS = { fullScreenGestureEnabled: false };

export function MainNavigator({
  hasAlias,
}: {
  hasAlias: boolean;
}): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {hasAlias ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
          <Stack.Screen name="ItemHistory" component={ItemHistoryScreen} />
          <Stack.Screen
            name="Photo"
            component={PhotoScreen}
            options={VIEWER_OPTIONS}
          />
          <Stack.Screen
            name="Document"
            component={DocumentScreen}
            options={VIEWER_OPTIONS}
          />
          <Stack.Screen name="Overview" component={OverviewScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Transfer" component={TransferScreen} />
          <Stack.Screen
            name="TransferAccept"
            component={TransferAcceptScreen}
          />
          <Stack.Screen name="Thread" component={ThreadScreen} />
          <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
          <Stack.Screen name="DeletedItems" component={DeletedItemsScreen} />
          <Stack.Screen name="ArchivedItems" component={ArchivedItemsScreen} />
          <Stack.Screen name="ArchivedItem" component={ItemDetailScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </>
      ) : (
        <Stack.Screen name="Alias" component={AliasScreen} />
      )}
    </Stack.Navigator>
  );
}
