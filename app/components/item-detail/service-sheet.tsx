import type { Item } from '@kitwarden/contract/items';
import {
  SERVICE_DEFAULTS,
  type ServiceEntry,
  serviceFieldsSchema,
} from '@kitwarden/contract/services';
import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';
import type { z } from 'zod';
import type { Change } from '../../gear/change';
import { suggestDocumentTitle } from '../../gear/document-title';
import { pickEditedFields } from '../../gear/edited-fields';
import { useValidatedForm } from '../../hooks/use-validated-form';
import { useAccount } from '../../store/account-context';
import { usePreference } from '../../store/app-context';
import type { Attachment } from '../../store/gear-replica';
import { useToday } from '../../store/today-store';
import { ActionRow } from '../common/action-row';
import { SwitchRow } from '../common/switch-row';
import { useAttachmentPicker } from '../files/use-attachment-picker';
import { DateField } from '../forms/date-field';
import { MoneyField } from '../forms/money-field';
import { moneyInputSchema, toMoneyInput } from '../forms/money-input';
import { TextField } from '../forms/text-field';
import { confirmAction } from '../sheets/confirm-sheet';
import { FormSheet } from '../sheets/form-sheet';
import { useSheet } from '../sheets/sheet-context';

const serviceFormSchema = serviceFieldsSchema.extend({
  cost: moneyInputSchema,
});

interface ServiceSheetProps {
  item: Item;
  /** The entry to correct. Without it, a new one is added. */
  service?: ServiceEntry;
}

export function ServiceSheet({
  item,
  service,
}: ServiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const { saveChanges } = useAccount();
  const { pickDocument } = useAttachmentPicker();
  const [defaultCurrency] = usePreference('currency');
  const today = useToday();
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const itemId = item.id;

  async function saveService({
    cost,
    ...values
  }: z.output<typeof serviceFormSchema>): Promise<void> {
    const fields = {
      ...values,
      cost: cost?.amount ?? null,
      currency: cost?.currency ?? values.currency,
    };
    const keptAttachments = attachments.filter(({ file }) =>
      fields.documentIds.includes(file.fileKey),
    );
    const uploads = keptAttachments.map(({ file, pickedName }): Change => ({
      kind: 'addDocument',
      itemId,
      file,
      fields: { type: 'other', title: suggestDocumentTitle(pickedName) },
    }));
    const serviceChange: Change = service
      ? {
          kind: 'editService',
          itemId,
          serviceId: service.id,
          fields: pickEditedFields(service, fields),
        }
      : { kind: 'createService', itemId, serviceId: generateId(), fields };
    await saveChanges([...uploads, serviceChange], keptAttachments);
    close();
  }

  const initial = service ?? {
    ...SERVICE_DEFAULTS,
    date: today,
    description: '',
  };
  const form = useValidatedForm(
    serviceFormSchema,
    {
      ...initial,
      cost: toMoneyInput(initial.cost, initial.currency ?? defaultCurrency),
    },
    saveService,
  );
  const { control } = form;
  const { field: documentIds } = useController({
    control,
    name: 'documentIds',
  });
  const documents = [
    ...item.documents,
    ...attachments.map(({ file, pickedName }) => ({
      id: file.fileKey,
      title: suggestDocumentTitle(pickedName),
    })),
  ];

  async function attachDocument(): Promise<void> {
    const attachment = await pickDocument();
    if (attachment) {
      setAttachments([...attachments, attachment]);
      documentIds.onChange([...documentIds.value, attachment.file.fileKey]);
    }
  }

  async function deleteService({
    id,
    description,
  }: ServiceEntry): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('services.delete'),
      message: t('services.deleteMessage', { description }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveChanges([{ kind: 'deleteService', itemId, serviceId: id }]);
      close();
    }
  }

  return (
    <FormSheet
      title={t('services.entry')}
      form={form}
      submitLabel={t('common.save')}
    >
      <DateField control={control} name="date" label={t('fields.date')} />
      <TextField
        control={control}
        name="provider"
        label={t('fields.provider')}
      />
      <TextField
        control={control}
        name="description"
        label={t('fields.description')}
        multiline
      />
      <MoneyField control={control} name="cost" label={t('fields.cost')} />
      {documents.map(({ id, title }) => (
        <SwitchRow
          key={id}
          icon="paperclip"
          label={title}
          value={documentIds.value.includes(id)}
          onChange={() => documentIds.onChange(xor(documentIds.value, [id]))}
        />
      ))}
      <ActionRow
        icon="plus"
        label={t('services.attach')}
        onPress={attachDocument}
      />
      {service && (
        <ActionRow
          icon="trash"
          label={t('services.delete')}
          isDestructive
          onPress={() => deleteService(service)}
        />
      )}
    </FormSheet>
  );
}
