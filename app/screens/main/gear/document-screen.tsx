import { getEditError } from '@kitwarden/contract/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/common/pill-button';
import { RoundButton } from '../../../components/common/round-button';
import { Screen } from '../../../components/common/screen';
import { StackHeader } from '../../../components/common/stack-header';
import { FileViewer } from '../../../components/files/file-viewer';
import { confirmAction } from '../../../components/sheets/confirm-sheet';
import { useShareStoredFile } from '../../../hooks/use-share-stored-file';
import { useAccount, useItem } from '../../../store/account-context';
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

  const deleteButton = getEditError(item) === null && (
    <RoundButton
      icon="trash"
      label={t('documents.delete')}
      onPress={deleteDocument}
    />
  );
  return (
    <Screen
      header={<StackHeader title={title} trailing={deleteButton} />}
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
