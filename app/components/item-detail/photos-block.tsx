import type { Item } from '@kitwarden/contract/items';
import { MAX_PHOTOS_PER_ITEM } from '@kitwarden/contract/limits';
import { getEditError } from '@kitwarden/contract/status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAccount } from '../../store/account-context';
import { Card } from '../common/card';
import { Icon } from '../common/icon';
import { RoundButton } from '../common/round-button';
import { TextButton } from '../common/text-button';
import { UploadMeter } from '../files/upload-meter';
import { useAttachmentPicker } from '../files/use-attachment-picker';
import { CATEGORY_ICONS } from '../gear/item-appearance';
import { PhotoCarousel } from './photo-carousel';

export function PhotosBlock({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { saveChanges } = useAccount();
  const { pickPhotos } = useAttachmentPicker();
  const windowWidth = useWindowDimensions().width;

  const freeSlotCount = MAX_PHOTOS_PER_ITEM - item.photoKeys.length;
  const canAddPhotos = freeSlotCount > 0 && getEditError(item) === null;

  async function addPhotos(): Promise<void> {
    const attachments = await pickPhotos(freeSlotCount);
    await saveChanges(
      attachments.map(({ file }) => ({
        kind: 'addPhoto',
        itemId: item.id,
        file,
      })),
      attachments,
    );
  }

  if (item.photoKeys.length === 0) {
    return (
      <Card style={styles.placeholder}>
        <Icon
          name={CATEGORY_ICONS[item.category]}
          size={56}
          color="secondaryText"
        />
        {canAddPhotos && (
          <TextButton label={t('files.addPhotos')} onPress={addPhotos} />
        )}
      </Card>
    );
  }
  return (
    <View>
      {/* After a rotation the old scroll offset would lie between two photos. */}
      <PhotoCarousel key={windowWidth} item={item} />
      {canAddPhotos && (
        <View style={styles.addButton}>
          <RoundButton
            icon="plus"
            label={t('files.addPhotos')}
            fill="page"
            onPress={addPhotos}
          />
        </View>
      )}
      <UploadMeter fileKeys={item.photoKeys} />
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { position: 'absolute', top: 8, right: 8 },
  placeholder: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 0,
    minHeight: 150,
  },
});
