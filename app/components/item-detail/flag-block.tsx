import type { Flag } from '@kitwarden/contract/flags';
import type { Item } from '@kitwarden/contract/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/error-text';
import { useFlagActivityQuery } from '../../api/item-queries';
import { useFormatters } from '../../hooks/use-formatters';
import { useOwnedItems } from '../../store/account-context';
import { openSheet } from '../../store/sheet-store';
import { EditFlagSheet } from '../actions/edit-flag-sheet';
import { useItemActions } from '../actions/use-item-actions';
import { AccentRow } from '../common/accent-row';
import { ActionRow } from '../common/action-row';
import { Block } from '../common/block';
import { ProofPackSheet } from '../exports/proof-pack-sheet';

export function FlagBlock({
  item,
  flag,
}: {
  item: Item;
  flag: Flag;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { recoverItems } = useItemActions();
  const { data: activity, error } = useFlagActivityQuery(item.id, flag.id);
  const incidentItemIds = useOwnedItems()
    .filter(other => other.flag?.incidentId === flag.incidentId)
    .map(other => other.id);

  function describeActivity(): string {
    if (!activity) {
      return error ? describeError(error) : t('common.loading');
    }
    return activity.lastCheckedAt
      ? t('flag.checkActivity', {
          count: activity.checkCount,
          time: formatDateTime(activity.lastCheckedAt),
        })
      : t('flag.noChecks');
  }

  return (
    <Block
      title={t('flag.title')}
      action={{
        label: t('common.edit'),

        onPress: () =>
          openSheet(
            <EditFlagSheet flag={flag} itemCount={incidentItemIds.length} />,
          ),
      }}
    >
      <AccentRow
        color="danger"
        icon="calendar"
        label={t(`flag.reportedAs.${flag.type}`)}
        value={formatDate(flag.date)}
      />
      <AccentRow
        color="danger"
        icon="location-dot"
        label={t('flag.place')}
        value={flag.place}
      />
      <AccentRow
        color="danger"
        icon="building-shield"
        label={t('flag.reportRef')}
        value={flag.reportRef}
      />
      <AccentRow
        color="danger"
        icon="note-sticky"
        label={t('flag.publicNote')}
        value={flag.publicNote}
      />
      <AccentRow
        color="info"
        icon="eye"
        label={t('flag.checks')}
        value={describeActivity()}
      />
      <ActionRow
        icon="file-shield"
        label={t('flag.proofPack')}
        description={t('common.itemCount', { count: incidentItemIds.length })}
        onPress={() => openSheet(<ProofPackSheet itemIds={incidentItemIds} />)}
      />
      <ActionRow
        icon="circle-check"
        label={t('flag.recover')}
        onPress={() => recoverItems([item])}
      />
    </Block>
  );
}
