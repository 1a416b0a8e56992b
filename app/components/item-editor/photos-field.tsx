import { MAX_PHOTOS_PER_ITEM } from '@kitwarden/contract/limits';
import { union, without } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from '../common/app-text';
import { Badge } from '../common/badge';
import { Icon } from '../common/icon';
import { Touchable } from '../common/touchable';
import { PickedPhoto, StoredPhoto } from '../files/photos';
import { useAttachmentPicker } from '../files/use-attachment-picker';
import { showMenu } from '../sheets/menu-sheet';
import type { ItemFormControl } from './item-form';

export function PhotosField({
  control,
}: {
  control: ItemFormControl;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { pickPhotos } = useAttachmentPicker();
  const { field: photoKeys } = useController({ control, name: 'photoKeys' });
  const { field: attachments } = useController({
    control,
    name: 'attachments',
  });
  const freeSlotCount = MAX_PHOTOS_PER_ITEM - photoKeys.value.length;
  const tileStyle = [
    styles.tile,
    { backgroundColor: colors.surface, borderColor: colors.hairline },
  ];

  async function addPhotos(): Promise<void> {
    const picked = await pickPhotos(freeSlotCount);
    attachments.onChange([...attachments.value, ...picked]);
    photoKeys.onChange([
      ...photoKeys.value,
      ...picked.map(({ file }) => file.fileKey),
    ]);
  }

  function removePhoto(fileKey: string): void {
    photoKeys.onChange(without(photoKeys.value, fileKey));
    attachments.onChange(
      attachments.value.filter(({ file }) => file.fileKey !== fileKey),
    );
  }

  function renderPhoto(fileKey: string, index: number): ReactElement {
    const label = t('files.photoNumber', { number: index + 1 });
    const attachment = attachments.value.find(
      ({ file }) => file.fileKey === fileKey,
    );
    const showPhotoMenu = (): Promise<unknown> =>
      showMenu(label, [
        index > 0 && {
          icon: 'star',
          label: t('files.makeCover'),
          onSelect: () => photoKeys.onChange(union([fileKey], photoKeys.value)),
        },
        {
          icon: 'trash',
          label: t('files.removePhoto'),
          isDestructive: true,
          onSelect: () => removePhoto(fileKey),
        },
      ]);
    return (
      <Touchable
        key={fileKey}
        aria-label={index === 0 ? `${label}, ${t('files.cover')}` : label}
        onPress={showPhotoMenu}
        style={tileStyle}
      >
        <Icon name="image" color="secondaryText" />
        {attachment ? (
          <PickedPhoto path={attachment.pickedPath} />
        ) : (
          <StoredPhoto fileKey={fileKey} variant="thumbnail" />
        )}
        {index === 0 && (
          <View style={styles.coverBadge}>
            <Badge
              icon="star"
              label={t('files.cover')}
              color="primaryFill"
              filled
            />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText">
        {t('files.photoCount', {
          current: photoKeys.value.length,
          max: MAX_PHOTOS_PER_ITEM,
        })}
      </AppText>
      <View style={styles.tiles}>
        {photoKeys.value.map(renderPhoto)}
        {freeSlotCount > 0 && (
          <Touchable
            aria-label={t('files.addPhotos')}
            onPress={addPhotos}
            style={tileStyle}
          >
            <Icon name="plus" size={22} color="accent" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 84,
    height: 84,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    overflow: 'hidden',
  },
  coverBadge: { position: 'absolute', bottom: 4 },
});
