import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/common/round-button';
import { Screen } from '../../../components/common/screen';
import { StackHeader } from '../../../components/common/stack-header';
import { FileViewer } from '../../../components/files/file-viewer';
import { useShareStoredFile } from '../../../hooks/use-share-stored-file';
import { toPhotoReference } from '../../../store/file-cache';
import type { ScreenProps } from '../../../types/navigation';

export function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation();
  const shareStoredFile = useShareStoredFile();
  const { fileKey, itemName } = route.params;
  const photo = toPhotoReference(fileKey);
  const shareButton = (
    <RoundButton
      icon="upload"
      label={t('common.share')}
      onPress={() => shareStoredFile(photo, itemName)}
    />
  );
  return (
    <Screen header={<StackHeader title={itemName} trailing={shareButton} />}>
      <FileViewer file={photo} label={itemName} />
    </Screen>
  );
}
