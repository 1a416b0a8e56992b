import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/app-text';
import { RoundButton } from '../../../components/common/round-button';
import { Screen } from '../../../components/common/screen';
import { StackHeader } from '../../../components/common/stack-header';
import { FileViewer } from '../../../components/files/file-viewer';
import { useShareStoredFile } from '../../../hooks/use-share-stored-file';
import { useItem } from '../../../store/account-context';
import { toPhotoReference } from '../../../store/file-cache';
import type { ScreenProps } from '../../../types/navigation';
import { MissingItemScreen } from './missing-item-screen';

export function PhotoScreen({
  navigation,
  route,
}: ScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation();
  const shareStoredFile = useShareStoredFile();
  const { itemId, photoIndex } = route.params;
  const item = useItem(itemId);
  const fileKey = item?.photoKeys[photoIndex];
  if (!item || !fileKey) {
    return <MissingItemScreen />;
  }
  const photo = toPhotoReference(fileKey);
  const photoCount = item.photoKeys.length;

  function showAdjacentPhoto(offset: -1 | 1): void {
    navigation.setParams({
      photoIndex: (photoIndex + offset + photoCount) % photoCount,
    });
  }

  const shareButton = (
    <RoundButton
      icon="upload"
      label={t('common.share')}
      onPress={() => shareStoredFile(photo, item.name)}
    />
  );
  const pager = (
    <View style={styles.pager}>
      <RoundButton
        icon="arrow-left"
        label={t('files.previousPhoto')}
        onPress={() => showAdjacentPhoto(-1)}
      />
      <AppText variant="label">{`${photoIndex + 1} / ${photoCount}`}</AppText>
      <RoundButton
        icon="arrow-right"
        label={t('files.nextPhoto')}
        onPress={() => showAdjacentPhoto(1)}
      />
    </View>
  );
  return (
    <Screen
      header={<StackHeader title={item.name} trailing={shareButton} />}
      footer={photoCount > 1 && pager}
    >
      <FileViewer key={fileKey} file={photo} label={item.name} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
