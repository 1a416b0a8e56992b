import { type Kit, kitSchema } from '@kitwarden/contract/kits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { useAccount } from '../../store/account-context';
import { TextField } from '../forms/text-field';
import { FormSheet } from '../sheets/form-sheet';
import { useSheet } from '../sheets/sheet-context';

interface KitNameSheetProps {
  /** The kit to rename. Without it, a new kit is made of `addItemIds`. */
  kit?: Kit;
  addItemIds?: string[];
}

export function KitNameSheet({
  kit,
  addItemIds,
}: KitNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { saveChanges } = useAccount();
  const [initialKit] = useState(() => kit ?? { id: generateId(), name: '' });

  const form = useValidatedForm(kitSchema, initialKit, async ({ id, name }) => {
    await saveChanges([
      { kind: 'saveKit', kitId: id, fields: { name, addItemIds } },
    ]);
    close();
  });

  return (
    <FormSheet
      title={kit ? t('kits.rename') : t('kits.create')}
      form={form}
      submitLabel={t('common.save')}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('kits.name')}
        placeholder={t('kits.namePlaceholder')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
