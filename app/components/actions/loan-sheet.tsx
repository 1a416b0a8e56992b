import { pickChangedFields } from '@kitwarden/contract/changed-fields';
import {
  completeLoanSchema,
  findOpenLoan,
  type Loan,
  LOAN_DEFAULTS,
  type LoanFields,
} from '@kitwarden/contract/loans';
import { partition } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';
import type { Change } from '../../gear/change';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { useAccount, useItems } from '../../store/account-context';
import { useToday } from '../../store/today-store';
import { SwitchRow } from '../common/switch-row';
import { DateField } from '../forms/date-field';
import { TextField } from '../forms/text-field';
import { FormSheet } from '../sheets/form-sheet';
import { useSheet } from '../sheets/sheet-context';
import { ItemListCallout } from './item-list-callout';

interface LoanSheetProps {
  itemIds: string[];
  /** A loan of the only item, to edit. Without it, each item gets a new loan. */
  loan?: Loan;
}

export function LoanSheet({ itemIds, loan }: LoanSheetProps): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { saveChanges } = useAccount();
  const today = useToday();
  const items = useItems(itemIds);
  // Saving makes these lent, which must not list them as excluded while the sheet closes.
  const [submittedIds, setSubmittedIds] = useState<string[]>([]);
  const [includedItems, excludedItems] = partition(
    items,
    item =>
      loan !== undefined ||
      item.status === 'active' ||
      submittedIds.includes(item.id),
  );

  function toChange(itemId: string, fields: LoanFields): Change {
    return loan
      ? {
          kind: 'editLoan',
          itemId,
          loanId: loan.id,
          fields: pickChangedFields(loan, fields),
        }
      : { kind: 'createLoan', itemId, loanId: generateId(), fields };
  }

  const form = useValidatedForm(
    completeLoanSchema,
    loan ?? { ...LOAN_DEFAULTS, borrowerName: '', start: today },
    async fields => {
      const includedIds = includedItems.map(item => item.id);
      setSubmittedIds(includedIds);
      await saveChanges(includedIds.map(itemId => toChange(itemId, fields)));
      close();
    },
  );
  const { control } = form;
  const { field: returnedAt } = useController({ control, name: 'returnedAt' });
  const canReopen =
    loan !== undefined &&
    items.every(item => findOpenLoan(item.loans) === null);

  return (
    <FormSheet
      title={loan ? t('loans.edit') : t('loans.lend')}
      form={form}
      submitLabel={
        loan
          ? t('common.save')
          : t('loans.lendItems', { count: includedItems.length })
      }
      disabled={includedItems.length === 0}
    >
      <ItemListCallout message={t('loans.excluded')} items={excludedItems} />
      <TextField
        control={control}
        name="borrowerName"
        label={t('fields.borrowerName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="contactNote"
        label={t('fields.contactNote')}
        placeholder={t('common.optional')}
      />
      <DateField control={control} name="start" label={t('fields.start')} />
      <DateField
        control={control}
        name="due"
        label={t('fields.due')}
        minDate={form.watch('start')}
        isOptional
      />
      {canReopen && (
        <SwitchRow
          icon="rotate-left"
          label={t('fields.returnedAt')}
          value={returnedAt.value !== null}
          onChange={isReturned =>
            returnedAt.onChange(isReturned ? loan.returnedAt : null)
          }
        />
      )}
    </FormSheet>
  );
}
