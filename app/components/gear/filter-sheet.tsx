import { ITEM_STATUSES } from '@kitwarden/contract/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SORT_ORDERS } from '../../gear/item-search';
import { useGearList } from '../../store/account-context';
import { usePreference } from '../../store/app-context';
import { ChoiceChips } from '../common/choice-chips';
import { PillButton } from '../common/pill-button';
import { Sheet } from '../sheets/sheet';
import { useSheet } from '../sheets/sheet-context';

export function FilterSheet(): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const [sortOrder, setSortOrder] = usePreference('sortOrder');
  const status = useGearList(list => list.filter.status);
  const updateFilter = useGearList(list => list.updateFilter);
  return (
    <Sheet
      title={t('gear.sortAndFilter')}
      footer={<PillButton label={t('common.done')} onPress={close} />}
    >
      <ChoiceChips
        label={t('gear.sortBy')}
        options={SORT_ORDERS}
        getOptionLabel={order => t(`gear.sortOrders.${order}`)}
        value={sortOrder}
        onChange={setSortOrder}
      />
      <ChoiceChips
        label={t('gear.status')}
        options={[null, ...ITEM_STATUSES]}
        getOptionLabel={option =>
          option ? t(`statuses.${option}`) : t('gear.all')
        }
        value={status}
        onChange={option => updateFilter({ status: option })}
      />
    </Sheet>
  );
}
