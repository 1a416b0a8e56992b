import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/empty-state';
import { useIsWideLayout } from '../hooks/use-layout';
import { GearListScreen } from '../screens/main/gear/gear-list-screen';
import { ItemDetailScreen } from '../screens/main/gear/item-detail-screen';
import { getRouteParam } from './route-params';
import { SplitLayout } from './split-layout';
import { Stack, STACK_OPTIONS } from './stack';

function GearRoot(): ReactElement {
  const { t } = useTranslation();
  return useIsWideLayout() ? (
    <EmptyState
      icon="camera"
      title={t('gear.nothingOpenTitle')}
      message={t('gear.nothingOpenMessage')}
    />
  ) : (
    <GearListScreen />
  );
}

export function GearTab(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      layout={({ state, children }) => (
        <SplitLayout
          list={
            <GearListScreen
              openItemId={getRouteParam(state.routes.at(-1), 'itemId')}
            />
          }
        >
          {children}
        </SplitLayout>
      )}
    >
      <Stack.Screen name="GearList" component={GearRoot} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
    </Stack.Navigator>
  );
}
