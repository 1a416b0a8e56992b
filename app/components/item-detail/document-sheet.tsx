import {
  DOCUMENT_TYPES,
  type DocumentFields,
  documentFieldsSchema,
} from '@kitwarden/contract/files';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/use-formatters';
import { useValidatedForm } from '../../hooks/use-validated-form';
import type { Attachment } from '../../store/gear-replica';
import { ChoiceChips } from '../common/choice-chips';
import { ListRow } from '../common/list-row';
import { TextField } from '../forms/text-field';
import { FormSheet } from '../sheets/form-sheet';
import { useSheet } from '../sheets/sheet-context';

interface DocumentSheetProps {
  initialFields: DocumentFields;
  /** The picked file of a new document. */
  attachment?: Attachment;
  onSave: (fields: DocumentFields) => Promise<void>;
}

export function DocumentSheet({
  initialFields,
  attachment,
  onSave,
}: DocumentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { close } = useSheet();

  const form = useValidatedForm(
    documentFieldsSchema,
    initialFields,
    async fields => {
      await onSave(fields);
      close();
    },
  );
  const { field: typeField } = useController({
    control: form.control,
    name: 'type',
  });

  return (
    <FormSheet
      title={attachment ? t('documents.add') : t('documents.edit')}
      form={form}
      submitLabel={t('common.save')}
      hasUnsavedFile={attachment !== undefined}
    >
      {attachment && (
        <ListRow
          icon="paperclip"
          label={attachment.pickedName}
          description={formatFileSize(attachment.file.sizeBytes)}
        />
      )}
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
