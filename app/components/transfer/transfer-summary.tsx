import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IncomingTransfer } from '../../api/incoming-transfer';
import { useIdempotentCall } from '../../api/use-idempotent-call';
import { formatManufacturerAndModel, joinDetails } from '../../gear/item-text';
import { useTabNavigation } from '../../hooks/use-tab-navigation';
import { useAccount } from '../../store/account-context';
import { showToast } from '../../store/toasts';
import { PublicFlagActions } from '../check/public-flag-actions';
import { PublicFlagBlock } from '../check/public-flag-block';
import { AccentRow } from '../common/accent-row';
import { Block } from '../common/block';
import { Callout } from '../common/callout';
import { PillButton } from '../common/pill-button';
import { GearCard } from '../gear/gear-card';
import { confirmAction } from '../sheets/confirm-sheet';

const COUNT_NAMES = ['photoCount', 'documentCount', 'serviceCount'] as const;

export function TransferSummary({
  transfer,
}: {
  transfer: IncomingTransfer;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openItem } = useTabNavigation();
  const { syncEngine } = useAccount();
  const callRoute = useIdempotentCall();
  const { item, flags, areAllSerialsChecked } = transfer;
  const body = { code: transfer.code };
  const contents = joinDetails(
    t('history.title'),
    ...COUNT_NAMES.map(
      name =>
        transfer[name] > 0 && t(`transfer.${name}`, { count: transfer[name] }),
    ),
  );

  async function acceptTransfer(): Promise<void> {
    const { itemId } = await syncEngine.runOnline(() =>
      callRoute(transferRoutes.acceptTransfer, { body }),
    );
    showToast(t('transfer.accepted'));
    openItem(itemId);
  }

  async function declineTransfer(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('transfer.declineTitle'),
      message: t('transfer.declineMessage'),
      confirmLabel: t('transfer.decline'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await callRoute(transferRoutes.declineTransfer, { body });
      showToast(t('transfer.declined'));
      navigation.goBack();
    }
  }

  return (
    <>
      <GearCard gear={item} />
      {flags.length > 0 && (
        <Callout tone="error" message={t('transfer.serialReported')} />
      )}
      {flags.map(flag => (
        <PublicFlagBlock
          key={flag.flagId}
          flag={flag}
          isSimilar={!item.serials.includes(flag.serialNorm)}
        >
          <PublicFlagActions flag={flag} />
        </PublicFlagBlock>
      ))}
      {!areAllSerialsChecked && (
        <Callout tone="warning" message={t('transfer.serialsNotChecked')} />
      )}
      {areAllSerialsChecked && flags.length === 0 && (
        <Callout tone="info" message={t('transfer.serialsNotReported')} />
      )}
      <Block
        title={t('transfer.title')}
        note={
          transfer.keepPrivate
            ? t('transfer.privateWithheld')
            : t('transfer.privateIncluded')
        }
      >
        <AccentRow
          color="transfer"
          icon="user"
          label={t('transfer.from')}
          value={transfer.fromAlias}
        />
        <AccentRow
          color="transfer"
          icon="tag"
          label={t('item.manufacturerAndModel')}
          value={formatManufacturerAndModel(item)}
        />
        <AccentRow
          color="transfer"
          icon="barcode"
          label={t('fields.serials')}
          value={item.serials.join('\n')}
          monospace
        />
        <AccentRow
          color="transfer"
          icon="paperclip"
          label={t('transfer.included')}
          value={contents}
        />
      </Block>
      <PillButton label={t('transfer.accept')} onPress={acceptTransfer} />
      <PillButton
        label={t('transfer.decline')}
        variant="outlined"
        onPress={declineTransfer}
      />
    </>
  );
}
