import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/card-list';
import { EmptyState } from '../../../components/common/empty-state';
import { Screen } from '../../../components/common/screen';
import { StackHeader } from '../../../components/common/stack-header';
import { Touchable } from '../../../components/common/touchable';
import { GearCard } from '../../../components/gear/gear-card';
import { sortItems } from '../../../gear/item-search';
import { useGear } from '../../../store/account-context';
import type { ScreenProps } from '../../../types/navigation';

export function ArchivedItemsScreen({
  navigation,
}: ScreenProps<'ArchivedItems'>): ReactElement {
  const { t } = useTranslation();
  const items = useGear(gear => gear.items);
  const archivedItems = [...items.values()].filter(item => item.archived);
  return (
    <Screen header={<StackHeader title={t('settings.archived.title')} />}>
      <CardList
        data={sortItems(archivedItems, 'name')}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <Touchable
            onPress={() =>
              navigation.navigate('ArchivedItem', { itemId: item.id })
            }
          >
            <GearCard gear={item} />
          </Touchable>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="box-archive"
            title={t('settings.archived.emptyTitle')}
            message={t('settings.archived.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
