import type { Item } from '@kitwarden/contract/items';
import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdempotentCall } from '../../api/use-idempotent-call';
import { matchItemChanges } from '../../gear/change';
import { joinDetails } from '../../gear/item-text';
import { useFormatters } from '../../hooks/use-formatters';
import { useAccount } from '../../store/account-context';
import { AccentRow } from '../common/accent-row';
import { Block } from '../common/block';
import { PillButton } from '../common/pill-button';
import { SwitchRow } from '../common/switch-row';

/** The parts of an item that "keep private" withholds, with their actual content. */
function PrivateRows({
  item,
  color,
}: {
  item: Item;
  color: 'accent' | 'transfer';
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const purchase = joinDetails(
    item.purchaseDate && formatDate(item.purchaseDate),
    formatPrice(item.price, item.currency),
    item.seller,
  );
  return (
    <>
      <AccentRow
        color={color}
        icon="receipt"
        label={t('item.purchase')}
        value={purchase}
      />
      <AccentRow
        color={color}
        icon="note-sticky"
        label={t('fields.notes')}
        value={item.notes}
      />
      <AccentRow
        color={color}
        icon="note-sticky"
        label={t('fields.warrantyNotes')}
        value={item.warrantyNotes}
      />
      <AccentRow
        color={color}
        icon="paperclip"
        label={t('documents.title')}
        value={joinDetails(...item.documents.map(({ title }) => title))}
      />
      <AccentRow
        color={color}
        icon="coins"
        label={t('transfer.serviceCosts')}
        value={joinDetails(
          ...item.services.map(({ cost, currency }) =>
            formatPrice(cost, currency),
          ),
        )}
      />
    </>
  );
}

interface TransferOfferProps {
  item: Item;
  keepPrivate: boolean;
  onKeepPrivateChange: (keepPrivate: boolean) => void;
}

export function TransferOffer({
  item,
  keepPrivate,
  onKeepPrivateChange,
}: TransferOfferProps): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const callRoute = useIdempotentCall();

  function createCode(): Promise<unknown> {
    const input = { params: { id: item.id }, body: { keepPrivate } };
    return syncEngine.runOnline(
      () => callRoute(transferRoutes.createTransfer, input),
      matchItemChanges(item.id),
    );
  }

  return (
    <>
      <SwitchRow
        icon="lock"
        label={t('transfer.keepPrivate')}
        value={keepPrivate}
        onChange={onKeepPrivateChange}
      />
      <Block title={t('transfer.included')} note={t('transfer.alwaysIncluded')}>
        {!keepPrivate && <PrivateRows item={item} color="transfer" />}
      </Block>
      <Block
        title={t('transfer.withheld')}
        note={
          keepPrivate
            ? t('transfer.withheldAndArchived')
            : t('transfer.alwaysWithheld')
        }
      >
        {keepPrivate && <PrivateRows item={item} color="accent" />}
      </Block>
      <PillButton
        icon="qrcode"
        label={t('transfer.createCode')}
        onPress={createCode}
      />
    </>
  );
}
