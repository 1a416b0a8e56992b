import { CATEGORIES, type Category } from '@kitwarden/contract/categories';
import type { Item } from '@kitwarden/contract/items';
import { type Money, sumPricesByCurrency } from '@kitwarden/contract/money';
import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../gear/item-text';
import { useFormatters } from '../../hooks/use-formatters';
import { useTabNavigation } from '../../hooks/use-tab-navigation';
import type { ColorRole } from '../../theme/palette';
import { AccentRow } from '../common/accent-row';
import { AppText } from '../common/app-text';
import { Block } from '../common/block';
import { CATEGORY_ICONS } from '../gear/item-appearance';
import { RingChart } from './ring-chart';

const CATEGORY_COLORS: Record<Category, ColorRole> = {
  camera: 'accent',
  lens: 'info',
  drone: 'transfer',
  audio: 'danger',
  lighting: 'warning',
  accessory: 'chartExtra',
  other: 'secondaryText',
};

/** The items that are priced in the currency of `total`, by category. */
export function ValueBlock({
  items,
  total,
}: {
  items: Item[];
  total: Money;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { openGearList } = useTabNavigation();
  const pricedItems = items.filter(
    item => item.price !== null && item.currency === total.currency,
  );
  const shares = CATEGORIES.flatMap(category => {
    const categoryItems = pricedItems.filter(
      item => item.category === category,
    );
    return sumPricesByCurrency(categoryItems).map(sum => ({
      category,
      sum,
      count: categoryItems.length,
      value: Number(sum.amount),
      color: CATEGORY_COLORS[category],
    }));
  });

  return (
    <Block title={t('overview.valueIn', { currency: total.currency })}>
      <RingChart slices={shares}>
        <AppText variant="label" color="secondaryText" allowFontScaling={false}>
          {t('common.itemCount', { count: pricedItems.length })}
        </AppText>
      </RingChart>
      <AppText variant="title" centered>
        {formatMoney(total)}
      </AppText>
      {orderBy(shares, ['value'], ['desc']).map(
        ({ category, sum, count, color }) => (
          <AccentRow
            key={category}
            color={color}
            icon={CATEGORY_ICONS[category]}
            label={joinDetails(
              t(`categories.${category}`),
              t('common.itemCount', { count }),
            )}
            value={formatMoney(sum)}
            onPress={() => openGearList({ category, currency: total.currency })}
          />
        ),
      )}
    </Block>
  );
}
