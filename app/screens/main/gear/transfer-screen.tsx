import { type ReactElement, useState } from 'react';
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
  // Held here, so that the choice survives a declined, cancelled or expired code.
  const [keepPrivate, setKeepPrivate] = useState(
    item?.transfer?.keepPrivate ?? false,
  );
  // An item with an open transfer cannot be deleted, so it can only leave by being accepted.
  const [wasOffered, setWasOffered] = useState(false);
  if (item && wasOffered !== (item.transfer !== null)) {
    setWasOffered(item.transfer !== null);
  }

  if (!item) {
    return (
      <MissingItemScreen reason={wasOffered ? 'transferred' : 'unknown'} />
    );
  }
  return (
    <Screen header={<StackHeader title={t('transfer.title')} />}>
      <ScrollColumn key={item.transfer?.id}>
        <GearCard gear={item} />
        {item.transfer ? (
          <TransferCode itemId={item.id} transfer={item.transfer} />
        ) : (
          <TransferOffer
            item={item}
            keepPrivate={keepPrivate}
            onKeepPrivateChange={setKeepPrivate}
          />
        )}
      </ScrollColumn>
    </Screen>
  );
}
