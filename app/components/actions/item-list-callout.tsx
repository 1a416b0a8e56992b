import type { Item } from '@kitwarden/contract/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../gear/item-text';
import { AppText } from '../common/app-text';
import { Callout } from '../common/callout';
import { ExpandableRows } from '../common/expandable-rows';

interface ItemListCalloutProps {
  message: string;
  items: Item[];
}

/** Warns, before an action, about the items whose status matters to it. */
export function ItemListCallout({
  message,
  items,
}: ItemListCalloutProps): ReactElement | null {
  const { t } = useTranslation();
  return items.length === 0 ? null : (
    <Callout tone="warning" message={message}>
      <ExpandableRows
        entries={items}
        renderEntry={item => (
          <AppText key={item.id} variant="label">
            {joinDetails(item.name, t(`statuses.${item.status}`))}
          </AppText>
        )}
      />
    </Callout>
  );
}
