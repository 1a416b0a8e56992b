import {
  INCIDENT_DEFAULTS,
  type IncidentFields,
  incidentFieldsSchema,
} from '@kitwarden/contract/flags';
import type { Item } from '@kitwarden/contract/items';
import { flagRoutes } from '@kitwarden/contract/routes/flags';
import { getFlagError } from '@kitwarden/contract/status';
import { partition, xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';
import { matchFieldChanges } from '../../gear/change';
import { joinDetails } from '../../gear/item-text';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { useAccount, useItems } from '../../store/account-context';
import { openSheet } from '../../store/sheet-store';
import { useToday } from '../../store/today-store';
import { AppText } from '../common/app-text';
import { Block } from '../common/block';
import { ExpandableRows } from '../common/expandable-rows';
import { SwitchRow } from '../common/switch-row';
import { ProofPackSheet } from '../exports/proof-pack-sheet';
import { CATEGORY_ICONS } from '../gear/item-appearance';
import { FormSheet } from '../sheets/form-sheet';
import { useSheet } from '../sheets/sheet-context';
import { IncidentFormFields } from './incident-form-fields';
import { ItemListCallout } from './item-list-callout';

/** Reports one item or many as one incident. */
export function FlagSheet({
  candidateIds,
}: {
  candidateIds: string[];
}): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { api, syncEngine } = useAccount();
  const today = useToday();
  // Fixed for the life of the sheet, so a retry cannot create a second incident.
  const [incidentId] = useState(() => generateId());
  const [omittedIds, setOmittedIds] = useState<string[]>([]);
  const [eligibleItems, ineligibleItems] = partition(
    useItems(candidateIds),
    item => getFlagError(item) === null || item.flag?.incidentId === incidentId,
  );
  const includedItems = eligibleItems.filter(
    item => !omittedIds.includes(item.id),
  );
  const itemIds = includedItems.map(item => item.id);

  async function publishIncident(fields: IncidentFields): Promise<void> {
    const input = { params: { id: incidentId }, body: { ...fields, itemIds } };
    // A queued serial must be sent first, but a slow upload must not delay the report.
    await syncEngine.runOnline(
      () => api.callRoute(flagRoutes.saveIncident, input),
      matchFieldChanges(itemIds),
    );
    close();
    openSheet(<ProofPackSheet itemIds={itemIds} followsReport />);
  }

  function renderItemSwitch({
    id,
    name,
    category,
    serials,
    status,
  }: Item): ReactElement {
    return (
      <SwitchRow
        key={id}
        icon={CATEGORY_ICONS[category]}
        label={name}
        description={joinDetails(
          serials[0],
          status !== 'active' && t(`statuses.${status}`),
        )}
        value={!omittedIds.includes(id)}
        onChange={() => setOmittedIds(xor(omittedIds, [id]))}
      />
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
      submitLabel={t('flag.publish', { count: itemIds.length })}
      variant="danger"
      disabled={itemIds.length === 0}
    >
      <AppText color="secondaryText">{t('flag.explanation')}</AppText>
      <ItemListCallout message={t('flag.excluded')} items={ineligibleItems} />
      <ItemListCallout
        message={t('flag.cancelsTransfer')}
        items={includedItems.filter(item => item.transfer)}
      />
      {candidateIds.length > 1 && (
        <ItemListCallout
          message={t('flag.includesLent')}
          items={includedItems.filter(item => item.status === 'lent')}
        />
      )}
      <IncidentFormFields control={form.control} />
      {candidateIds.length > 1 && (
        <Block title={t('flag.items')}>
          <ExpandableRows
            entries={eligibleItems}
            renderEntry={renderItemSwitch}
          />
        </Block>
      )}
    </FormSheet>
  );
}
