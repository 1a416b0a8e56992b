import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/screen';
import { ScrollColumn } from '../../../components/common/scroll-column';
import { StackHeader } from '../../../components/common/stack-header';
import { GearCard } from '../../../components/gear/gear-card';
import { TransferCode } from '../../../components/transfer/transfer-code';
import { TransferOffer } from '../../../components/transfer/transfer-offer';
import { useItem } from '../../../store/account-context';
import type { ScreenProps } from '../../../types/navigation';
import { MissingItemScreen } from './missing-item-screen';

export function TransferScreen({
  route,
}: ScreenProps<'Transfer'>): ReactElement {
  const { t } = useTranslation();
  const item = useItem(route.params.itemId);
  if (!item) {
    return <MissingItemScreen />;
  }
  return (
    <Screen header={<StackHeader title={t('transfer.title')} />}>
      <ScrollColumn key={item.transfer?.id}>
        <GearCard gear={item} />
        {item.transfer ? (
          <TransferCode itemId={item.id} transfer={item.transfer} />
        ) : (
          <TransferOffer item={item} />
        )}
      </ScrollColumn>
    </Screen>
  );
}
