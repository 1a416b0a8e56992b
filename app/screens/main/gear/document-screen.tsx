import { pickChangedFields } from '@kitwarden/contract/changed-fields';
import { getEditError } from '@kitwarden/contract/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/common/pill-button';
import { RoundButton } from '../../../components/common/round-button';
import { Screen } from '../../../components/common/screen';
import { StackHeader } from '../../../components/common/stack-header';
import { FileViewer } from '../../../components/files/file-viewer';
import { DocumentSheet } from '../../../components/item-detail/document-sheet';
import { confirmAction } from '../../../components/sheets/confirm-sheet';
import { showMenu } from '../../../components/sheets/menu-sheet';
import { useShareStoredFile } from '../../../hooks/use-share-stored-file';
import { useAccount, useItem } from '../../../store/account-context';
import { openSheet } from '../../../store/sheet-store';
import type { ScreenProps } from '../../../types/navigation';
import { MissingItemScreen } from './missing-item-screen';

export function DocumentScreen({
  navigation,
  route,
}: ScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const { saveChanges } = useAccount();
  const shareStoredFile = useShareStoredFile();
  const { itemId, documentId } = route.params;
  const item = useItem(itemId);
  const file = item?.documents.find(({ id }) => id === documentId);
  if (!item || !file) {
    return <MissingItemScreen />;
  }
  const { fileKey, title } = file;

  async function deleteDocument(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('documents.delete'),
      message: t('documents.deleteMessage', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await saveChanges([{ kind: 'deleteFile', itemId, fileKey }]);
    }
  }

  const editSheet = (
    <DocumentSheet
      initialFields={file}
      onSave={fields =>
        saveChanges([
          {
            kind: 'editDocument',
            itemId,
            fileKey,
            fields: pickChangedFields(file, fields),
          },
        ])
      }
    />
  );

  function showDocumentMenu(): Promise<unknown> {
    return showMenu<unknown>(title, [
      {
        icon: 'pen',
        label: t('documents.edit'),
        onSelect: () => openSheet(editSheet),
      },
      {
        icon: 'trash',
        label: t('documents.delete'),
        isDestructive: true,
        onSelect: deleteDocument,
      },
    ]);
  }

  const menuButton = getEditError(item) === null && (
    <RoundButton
      icon="ellipsis-vertical"
      label={t('common.options')}
      onPress={showDocumentMenu}
    />
  );
  return (
    <Screen
      header={<StackHeader title={title} trailing={menuButton} />}
      footer={
        <PillButton
          icon="upload"
          label={t('common.share')}
          onPress={() => shareStoredFile(file, title)}
        />
      }
    >
      <FileViewer file={file} label={title} />
    </Screen>
  );
}
