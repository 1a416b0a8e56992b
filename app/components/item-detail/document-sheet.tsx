import {
  DOCUMENT_TYPES,
  documentFieldsSchema,
} from '@kitwarden/contract/files';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { suggestDocumentTitle } from '../../gear/document-title';
import { useFormatters } from '../../hooks/use-formatters';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { useAccount } from '../../store/account-context';
import type { Attachment } from '../../store/gear-replica';
import { ChoiceChips } from '../common/choice-chips';
import { ListRow } from '../common/list-row';
import { TextField } from '../forms/text-field';
import { FormSheet } from '../sheets/form-sheet';
import { useSheet } from '../sheets/sheet-context';

interface DocumentSheetProps {
  itemId: string;
  attachment: Attachment;
}

export function DocumentSheet({
  itemId,
  attachment,
}: DocumentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { close } = useSheet();
  const { saveChanges } = useAccount();
  const { file, pickedName } = attachment;

  const form = useValidatedForm(
    documentFieldsSchema,
    { type: 'invoice', title: suggestDocumentTitle(pickedName) },
    async fields => {
      await saveChanges(
        [{ kind: 'addDocument', itemId, file, fields }],
        [attachment],
      );
      close();
    },
  );
  const { field: typeField } = useController({
    control: form.control,
    name: 'type',
  });

  return (
    <FormSheet
      title={t('documents.add')}
      form={form}
      submitLabel={t('common.save')}
    >
      <ListRow
        icon="paperclip"
        label={pickedName}
        description={formatFileSize(file.sizeBytes)}
      />
      <ChoiceChips
        label={t('fields.type')}
        options={DOCUMENT_TYPES}
        getOptionLabel={type => t(`documents.types.${type}`)}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <TextField
        control={form.control}
        name="title"
        label={t('fields.title')}
      />
    </FormSheet>
  );
}
