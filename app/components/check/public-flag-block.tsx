import type { PublicFlag } from '@kitwarden/contract/flags';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatManufacturerAndModel } from '../../gear/item-text';
import { useFormatters } from '../../hooks/use-formatters';
import { AccentRow } from '../common/accent-row';
import { Block } from '../common/block';
import { Callout } from '../common/callout';
import { CATEGORY_ICONS } from '../gear/item-appearance';

interface PublicFlagBlockProps {
  flag: PublicFlag;
  isSimilar: boolean;
  /** What the reader can do about the report. */
  children?: ReactNode;
}

export function PublicFlagBlock({
  flag,
  isSimilar,
  children,
}: PublicFlagBlockProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const color = isSimilar ? 'warning' : 'danger';
  return (
    <Block title={isSimilar ? t('check.similarReport') : t('flag.title')}>
      {flag.manufacturerDiffers && (
        <Callout
          tone="warning"
          message={t('check.otherManufacturer', {
            manufacturer: flag.manufacturer,
            context: /^[aeiou]/i.test(flag.manufacturer) ? 'vowel' : undefined,
          })}
        />
      )}
      {isSimilar && (
        <AccentRow
          color={color}
          icon="barcode"
          label={t('check.reportedSerial')}
          value={flag.serialNorm}
          monospace
        />
      )}
      <AccentRow
        color={color}
        icon={CATEGORY_ICONS[flag.category]}
        label={t(`categories.${flag.category}`)}
        value={formatManufacturerAndModel(flag) || t('check.noModel')}
      />
      <AccentRow
        color={color}
        icon="calendar"
        label={t(`flag.reportedAs.${flag.type}`)}
        value={formatDate(flag.date)}
      />
      <AccentRow
        color={color}
        icon="note-sticky"
        label={t('flag.publicNote')}
        value={flag.publicNote}
      />
      {children}
    </Block>
  );
}
