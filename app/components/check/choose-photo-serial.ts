import type { ItemFields } from '@kitwarden/contract/item-fields';
import type { PhotoReading } from '@kitwarden/contract/photo-readings';
import { toItemDraft } from '../../gear/photo-draft';
import { i18n } from '../../i18n/i18n';
import { showMenu } from '../sheets/menu-sheet';

/** The camera or the lens of a photo. The user is asked only if both have a serial. */
export async function choosePhotoSerial(
  reading: PhotoReading,
): Promise<Partial<ItemFields> | null> {
  const { fields: cameraFields, lensFields } = toItemDraft(reading);
  if (!lensFields || reading.lensSerial === null) {
    return cameraFields;
  }
  if (reading.bodySerial === null) {
    return lensFields;
  }
  return showMenu(i18n.t('photoReading.chooseSerial'), [
    {
      icon: 'camera',
      label: i18n.t('categories.camera'),
      description: cameraFields.name,
      onSelect: () => cameraFields,
    },
    {
      icon: 'lens',
      label: i18n.t('categories.lens'),
      description: lensFields.name,
      onSelect: () => lensFields,
    },
  ]);
}
