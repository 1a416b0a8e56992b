import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../i18n/i18n';
import { promptWithSheet } from '../../store/sheet-store';
import { AppText } from '../common/app-text';
import { PillButton } from '../common/pill-button';
import { Sheet } from './sheet';
import { useSheet } from './sheet-context';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: Confirmation & { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  return (
    <Sheet
      title={title}
      footer={
        <>
          <PillButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
          <PillButton
            label={cancelLabel ?? t('common.cancel')}
            variant="outlined"
            onPress={close}
          />
        </>
      }
    >
      <AppText>{message}</AppText>
    </Sheet>
  );
}

export async function confirmAction(
  confirmation: Confirmation,
): Promise<boolean> {
  const answer = await promptWithSheet<true>(onAnswer => (
    <ConfirmSheet {...confirmation} onConfirm={() => onAnswer(true)} />
  ));
  return answer !== null;
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('common.discardTitle'),
    message: i18n.t('common.discardMessage'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
  });
}
