import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import type { Transfer } from '@kitwarden/contract/transfers';
import dayjs from 'dayjs';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useIdempotentCall } from '../../api/use-idempotent-call';
import { useAccount } from '../../store/account-context';
import { RADIUS } from '../../theme/metrics';
import { AppText } from '../common/app-text';
import { copyText } from '../common/copy-text';
import { PillButton } from '../common/pill-button';
import { confirmAction } from '../sheets/confirm-sheet';

const COUNTDOWN_REFRESH_MS = 15_000;

function TimeRemaining({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), COUNTDOWN_REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  const minuteCount = Math.max(dayjs(expiresAt).diff(now, 'minute'), 0);
  return (
    <AppText variant="label" color="transfer" centered>
      {t('transfer.timeLeft', {
        hours: Math.floor(minuteCount / 60),
        minutes: minuteCount % 60,
      })}
    </AppText>
  );
}

export function TransferCode({
  itemId,
  transfer,
}: {
  itemId: string;
  transfer: Transfer;
}): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useAccount();
  const callRoute = useIdempotentCall();

  async function cancelTransfer(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('transfer.cancelTitle'),
      message: t('transfer.cancelMessage'),
      confirmLabel: t('transfer.cancel'),
      cancelLabel: t('transfer.keepCode'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await syncEngine.runOnline(() =>
        callRoute(transferRoutes.cancelTransfer, { params: { id: itemId } }),
      );
    }
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('transfer.qrCode')}
        style={styles.qrCode}
      >
        <QRCode value={transfer.code} size={220} quietZone={36} />
      </View>
      <AppText
        variant="display"
        monospace
        centered
        selectable
        style={styles.code}
      >
        {transfer.code}
      </AppText>
      <TimeRemaining expiresAt={transfer.expiresAt} />
      <AppText color="secondaryText" centered>
        {t('transfer.codeExplanation')}{' '}
        {transfer.keepPrivate
          ? t('transfer.privateWithheld')
          : t('transfer.privateIncluded')}
      </AppText>
      <PillButton
        icon="copy"
        label={t('transfer.copyCode')}
        onPress={() => copyText(transfer.code)}
      />
      <PillButton
        label={t('transfer.cancel')}
        variant="outlined"
        onPress={cancelTransfer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  code: { letterSpacing: 4 },
});
