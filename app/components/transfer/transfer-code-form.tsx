import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import { transferCodeSchema } from '@kitwarden/contract/transfers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/api-context';
import {
  type IncomingTransfer,
  loadIncomingTransfer,
} from '../../api/incoming-transfer';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { AppText } from '../common/app-text';
import { PillButton } from '../common/pill-button';
import { SubmitButton } from '../forms/submit-button';
import { TextField } from '../forms/text-field';
import { useCamera } from '../sheets/use-camera';

export function TransferCodeForm({
  onLoaded,
}: {
  onLoaded: (transfer: IncomingTransfer) => void;
}): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { scanCode } = useCamera();
  const form = useValidatedForm(
    transferRoutes.previewTransfer.body,
    { code: '' },
    async ({ code }) => onLoaded(await loadIncomingTransfer(api, code)),
  );

  async function scanTransferCode(): Promise<void> {
    const code = await scanCode({
      title: t('transfer.scan'),
      hint: t('transfer.scanHint'),
      describeRejection: ({ text }) =>
        transferCodeSchema.safeParse(text).success
          ? null
          : t('transfer.notATransferCode'),
    });
    if (code !== null) {
      form.setValue('code', code);
      form.submit();
    }
  }

  return (
    <>
      <AppText color="secondaryText">
        {t('transfer.receiveExplanation')}
      </AppText>
      <TextField
        control={form.control}
        name="code"
        label={t('transfer.code')}
        isCode
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('common.continue')} />
      <PillButton
        icon="qrcode"
        label={t('transfer.scan')}
        variant="outlined"
        onPress={scanTransferCode}
      />
    </>
  );
}
