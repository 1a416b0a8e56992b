import { pickChangedFields } from '@kitwarden/contract/changed-fields';
import {
  type Flag,
  type IncidentFields,
  incidentFieldsSchema,
} from '@kitwarden/contract/flags';
import { flagRoutes } from '@kitwarden/contract/routes/flags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { useAccount } from '../../store/account-context';
import { Callout } from '../common/callout';
import { FormSheet } from '../sheets/form-sheet';
import { useSheet } from '../sheets/sheet-context';
import { IncidentFormFields } from './incident-form-fields';

interface EditFlagSheetProps {
  flag: Flag;
  /** How many items are still flagged under the flag's incident. */
  itemCount: number;
}

export function EditFlagSheet({
  flag,
  itemCount,
}: EditFlagSheetProps): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { api, syncEngine } = useAccount();

  async function saveIncident(fields: IncidentFields): Promise<void> {
    const body = pickChangedFields(flag, fields);
    await syncEngine.runOnline(() =>
      api.callRoute(flagRoutes.saveIncident, {
        params: { id: flag.incidentId },
        body,
      }),
    );
    close();
  }

  const form = useValidatedForm(incidentFieldsSchema, flag, saveIncident);

  return (
    <FormSheet
      title={t('flag.edit')}
      form={form}
      submitLabel={t('common.save')}
    >
      {itemCount > 1 && (
        <Callout
          tone="info"
          message={t('flag.editsAll', { count: itemCount })}
        />
      )}
      <IncidentFormFields control={form.control} />
    </FormSheet>
  );
}
