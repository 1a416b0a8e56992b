import { type ItemDocument, PDF_MIME } from '@kitwarden/contract/files';
import type { Item } from '@kitwarden/contract/items';
import { getEditError } from '@kitwarden/contract/status';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { suggestDocumentTitle } from '../../gear/document-title';
import { joinDetails } from '../../gear/item-text';
import { useFormatters } from '../../hooks/use-formatters';
import { useAccount } from '../../store/account-context';
import { openSheet } from '../../store/sheet-store';
import { AccentRow } from '../common/accent-row';
import { Block } from '../common/block';
import { ExpandableRows } from '../common/expandable-rows';
import { UploadMeter } from '../files/upload-meter';
import { useAttachmentPicker } from '../files/use-attachment-picker';
import { DocumentSheet } from './document-sheet';

export function DocumentsBlock({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const navigation = useNavigation();
  const { saveChanges } = useAccount();
  const { pickDocument } = useAttachmentPicker();

  async function addDocument(): Promise<void> {
    const attachment = await pickDocument();
    if (attachment) {
      openSheet(
        <DocumentSheet
          attachment={attachment}
          initialFields={{
            type: 'invoice',
            title: suggestDocumentTitle(attachment.pickedName),
          }}
          onSave={fields =>
            saveChanges(
              [
                {
                  kind: 'addDocument',
                  itemId: item.id,
                  file: attachment.file,
                  fields,
                },
              ],
              [attachment],
            )
          }
        />,
      );
    }
  }

  function renderDocument({
    id,
    fileKey,
    type,
    title,
    mime,
    sizeBytes,
  }: ItemDocument): ReactElement {
    return (
      <AccentRow
        key={id}
        color="info"
        icon={mime === PDF_MIME ? 'file-pdf' : 'file-image'}
        label={joinDetails(
          t(`documents.types.${type}`),
          formatFileSize(sizeBytes),
        )}
        value={title}
        onPress={() =>
          navigation.navigate('Document', { itemId: item.id, documentId: id })
        }
      >
        <UploadMeter fileKeys={[fileKey]} />
      </AccentRow>
    );
  }

  return (
    <Block
      title={t('documents.title')}
      action={
        getEditError(item) === null && {
          label: t('common.add'),

          onPress: addDocument,
        }
      }
      note={item.documents.length === 0 && t('documents.none')}
    >
      <ExpandableRows entries={item.documents} renderEntry={renderDocument} />
    </Block>
  );
}
