import {
  INCIDENT_DEFAULTS,
  type IncidentFields,
  incidentFieldsSchema,
} from '@kitwarden/contract/flags';
import type { Item } from '@kitwarden/contract/items';
import { flagRoutes } from '@kitwarden/contract/routes/flags';
import { getFlagError } from '@kitwarden/contract/status';
import { partition } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { useAccount } from '../../store/account-context';
import { openSheet } from '../../store/sheet-store';
import { useToday } from '../../store/today-store';
import { AppText } from '../common/app-text';
import { ProofPackSheet } from '../exports/proof-pack-sheet';
import { FormSheet } from '../sheets/form-sheet';
import { useSheet } from '../sheets/sheet-context';
import { IncidentFormFields } from './incident-form-fields';
import { ItemListCallout } from './item-list-callout';

/** Reports one item or many as one incident. */
export function FlagSheet({ items }: { items: Item[] }): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { api, syncEngine } = useAccount();
  const today = useToday();
  // Fixed for the life of the sheet, so a retry cannot create a second incident.
  const [incidentId] = useState(() => generateId());
  const [includedItems, excludedItems] = partition(
    items,
    item => getFlagError(item) === null,
  );
  const itemIds = includedItems.map(item => item.id);
  const count = itemIds.length;

  async function publishIncident(fields: IncidentFields): Promise<void> {
    await syncEngine.runOnline(itemIds, () =>
      api.callRoute(flagRoutes.saveIncident, {
        params: { id: incidentId },
        body: { ...fields, itemIds },
      }),
    );
    close();
    openSheet(
      <ProofPackSheet
        itemIds={itemIds}
        successMessage={t('flag.published', { count })}
      />,
    );
  }

  const form = useValidatedForm(
    incidentFieldsSchema,
    { ...INCIDENT_DEFAULTS, type: 'stolen', date: today },
    publishIncident,
  );

  return (
    <FormSheet
      title={t('flag.report')}
      form={form}
      submitLabel={t('flag.publish', { count })}
      variant="danger"
    >
      <AppText color="secondaryText">{t('flag.explanation')}</AppText>
      <ItemListCallout message={t('flag.excluded')} items={excludedItems} />
      <ItemListCallout
        message={t('flag.cancelsTransfer')}
        items={includedItems.filter(item => item.transfer)}
      />
      <IncidentFormFields control={form.control} />
    </FormSheet>
  );
}
