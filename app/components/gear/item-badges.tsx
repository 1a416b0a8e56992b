import type { Item } from '@kitwarden/contract/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { needsAttention } from '../../gear/attention';
import { useGear } from '../../store/account-context';
import { useToday } from '../../store/today-store';
import { Badge, type BadgeProps } from '../common/badge';
import { STATUS_BADGES } from './item-appearance';

export function ItemBadges({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isPending = useGear(gear => gear.pendingItemIds.has(item.id));

  function getStatusBadge(): BadgeProps {
    if (item.archived) {
      return {
        icon: 'box-archive',
        color: 'secondaryText',
        label: t('gear.archived'),
      };
    }
    if (item.status === 'lent' && needsAttention(item, 'loanOverdue', today)) {
      return { icon: 'clock', color: 'danger', label: t('gear.lentOverdue') };
    }
    return {
      ...STATUS_BADGES[item.status],
      label: t(`statuses.${item.status}`),
    };
  }

  return (
    <View style={styles.row}>
      <Badge {...getStatusBadge()} />
      {isPending && (
        <Badge
          icon="arrows-rotate"
          color="secondaryText"
          label={t('sync.pending')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingTop: 2 },
});
