import type { Item } from '@kitwarden/contract/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ATTENTION_REASONS, needsAttention } from '../../gear/attention';
import { useTabNavigation } from '../../hooks/use-tab-navigation';
import { useToday } from '../../store/today-store';
import { AccentRow } from '../common/accent-row';
import { Block } from '../common/block';

const APPEARANCES = {
  loanOverdue: { icon: 'clock', color: 'danger' },
  warrantyExpiring: { icon: 'hourglass-half', color: 'warning' },
  noPhoto: { icon: 'image', color: 'info' },
  noInvoice: { icon: 'receipt', color: 'info' },
} as const;

export function AttentionBlock({ items }: { items: Item[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { openGearList } = useTabNavigation();
  const groups = ATTENTION_REASONS.map(reason => ({
    reason,
    count: items.filter(item => needsAttention(item, reason, today)).length,
  })).filter(({ count }) => count > 0);

  return (
    <Block
      title={t('overview.attention')}
      note={groups.length === 0 && t('overview.noAttention')}
    >
      {groups.map(({ reason, count }) => (
        <AccentRow
          key={reason}
          {...APPEARANCES[reason]}
          label={t(`overview.reasons.${reason}`)}
          value={t('common.itemCount', { count })}
          onPress={() => openGearList({ attention: reason })}
        />
      ))}
    </Block>
  );
}
