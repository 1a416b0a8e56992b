import type { Item } from '@kitwarden/contract/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { AccentRow } from '../common/accent-row';
import { Block } from '../common/block';

export function PurchaseBlock({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const { purchaseDate, price, currency, seller } = item;
  const isEmpty = purchaseDate === null && price === null && seller === null;
  return (
    <Block title={t('item.purchase')} note={isEmpty && t('item.noPurchase')}>
      <AccentRow
        icon="receipt"
        label={t('fields.price')}
        value={formatPrice(price, currency)}
      />
      <AccentRow
        icon="calendar"
        label={t('fields.purchaseDate')}
        value={purchaseDate && formatDate(purchaseDate)}
      />
      <AccentRow icon="store" label={t('fields.seller')} value={seller} />
    </Block>
  );
}
