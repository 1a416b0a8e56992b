import {
  moderationRoutes,
  reportReasonSchema,
} from '@kitwarden/contract/routes/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useIdempotentCall } from '../../api/use-idempotent-call';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { showToast } from '../../store/toasts';
import { AppText } from '../common/app-text';
import { TextField } from '../forms/text-field';
import { FormSheet } from '../sheets/form-sheet';
import { useSheet } from '../sheets/sheet-context';

const ROUTES = {
  thread: moderationRoutes.reportThread,
  flag: moderationRoutes.reportFlag,
};
const reportFormSchema = z.object({ reason: reportReasonSchema });

interface ModeratorReportSheetProps {
  subject: keyof typeof ROUTES;
  subjectId: string;
}

export function ModeratorReportSheet({
  subject,
  subjectId,
}: ModeratorReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const callRoute = useIdempotentCall();

  const form = useValidatedForm(
    reportFormSchema,
    { reason: '' },
    async body => {
      await callRoute(ROUTES[subject], { params: { id: subjectId }, body });
      close();
      showToast(t('moderation.sent'));
    },
  );

  return (
    <FormSheet
      title={t(`moderation.${subject}.title`)}
      form={form}
      submitLabel={t('moderation.send')}
    >
      <AppText color="secondaryText">
        {t(`moderation.${subject}.explanation`)}
      </AppText>
      <TextField
        control={form.control}
        name="reason"
        label={t('moderation.reason')}
        placeholder={t('common.optional')}
        multiline
      />
    </FormSheet>
  );
}
