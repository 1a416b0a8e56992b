import type { Item } from '@kitwarden/contract/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatManufacturerAndModel } from '../../gear/item-text';
import { AccentRow } from '../common/accent-row';
import { Block } from '../common/block';
import { copyText } from '../common/copy-text';
import { CATEGORY_ICONS } from '../gear/item-appearance';

export function IdentityBlock({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  return (
    <Block title={t('item.identity')}>
      <AccentRow
        icon={CATEGORY_ICONS[item.category]}
        label={t(`categories.${item.category}`)}
        value={formatManufacturerAndModel(item) || item.name}
      />
      {item.serials.map(serial => (
        <AccentRow
          key={serial}
          icon="copy"
          label={t('fields.serials')}
          value={serial}
          monospace
          accessibilityHint={t('common.copy')}
          onPress={() => copyText(serial)}
        />
      ))}
      <AccentRow
        icon="note-sticky"
        label={t('fields.notes')}
        value={item.notes}
      />
    </Block>
  );
}
