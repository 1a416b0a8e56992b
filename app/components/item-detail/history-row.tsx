import type { HistoryEvent, HistoryKind } from '@kitwarden/contract/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFields } from '../../gear/field-text';
import { joinDetails } from '../../gear/item-text';
import { useFormatters } from '../../hooks/use-formatters';
import type { ColorRole } from '../../theme/palette';
import { AccentRow } from '../common/accent-row';
import type { IconName } from '../common/icon';

const APPEARANCES: Record<HistoryKind, { icon: IconName; color: ColorRole }> = {
  created: { icon: 'circle-plus', color: 'accent' },
  edited: { icon: 'pen', color: 'secondaryText' },
  service: { icon: 'screwdriver-wrench', color: 'accent' },
  lent: { icon: 'handshake', color: 'info' },
  returned: { icon: 'rotate-left', color: 'info' },
  flagged: { icon: 'triangle-exclamation', color: 'danger' },
  recovered: { icon: 'circle-check', color: 'accent' },
  transferred: { icon: 'right-left', color: 'transfer' },
  docAdded: { icon: 'paperclip', color: 'accent' },
};

export function HistoryRow({ event }: { event: HistoryEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { kind, at, actorAlias, changedFields, details } = event;

  function describeDetails(): string {
    if (details?.previousValues) {
      return describeFields(details.previousValues)
        .map(({ label, value }) =>
          value === null
            ? t('history.wasEmpty', { label })
            : t('history.was', { label, value }),
        )
        .join('\n');
    }
    return (
      details?.summary ??
      changedFields.map(name => t(`fields.${name}`)).join(', ')
    );
  }

  return (
    <AccentRow
      {...APPEARANCES[kind]}
      label={joinDetails(formatDateTime(at), actorAlias)}
      value={
        details?.flagType
          ? t(`flag.reportedAs.${details.flagType}`)
          : t(`history.kinds.${kind}`)
      }
      detail={describeDetails()}
    />
  );
}
