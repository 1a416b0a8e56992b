import { sumPricesByCurrency } from '@kitwarden/contract/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/common/callout';
import { Screen } from '../../../components/common/screen';
import { ScrollColumn } from '../../../components/common/scroll-column';
import { StackHeader } from '../../../components/common/stack-header';
import { AttentionBlock } from '../../../components/overview/attention-block';
import { ValueBlock } from '../../../components/overview/value-block';
import { useOwnedItems } from '../../../store/account-context';

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const items = useOwnedItems();
  const unpricedCount = items.filter(item => item.price === null).length;
  return (
    <Screen header={<StackHeader title={t('overview.title')} />}>
      <ScrollColumn>
        <AttentionBlock items={items} />
        {sumPricesByCurrency(items).map(total => (
          <ValueBlock key={total.currency} items={items} total={total} />
        ))}
        {unpricedCount > 0 && (
          <Callout
            tone="info"
            message={t('overview.unpriced', { count: unpricedCount })}
          />
        )}
      </ScrollColumn>
    </Screen>
  );
}
