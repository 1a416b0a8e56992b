import type { Item } from '@kitwarden/contract/items';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Block } from '../common/block';
import { HistoryRow } from './history-row';

const RECENT_EVENT_COUNT = 5;

export function HistoryBlock({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Block
      title={t('history.title')}
      action={
        item.history.length > RECENT_EVENT_COUNT && {
          label: t('history.showAll'),
          onPress: () =>
            navigation.navigate('ItemHistory', { itemId: item.id }),
        }
      }
      note={item.history.length === 0 && t('history.none')}
    >
      {item.history.slice(0, RECENT_EVENT_COUNT).map(event => (
        <HistoryRow key={event.id} event={event} />
      ))}
    </Block>
  );
}
