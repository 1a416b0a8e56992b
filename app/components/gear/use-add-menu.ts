import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toItemDraft } from '../../gear/photo-draft';
import { usePhotoReader } from '../files/use-photo-reader';
import { showMenu } from '../sheets/menu-sheet';

/** Returns a function that offers the ways to add gear without typing it. */
export function useAddMenu(): () => Promise<unknown> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readPhoto = usePhotoReader();

  async function addFromPhoto(): Promise<void> {
    const reading = await readPhoto();
    if (reading) {
      navigation.navigate('ItemEditor', { draft: toItemDraft(reading) });
    }
  }

  return () =>
    showMenu(t('gear.otherWaysToAdd'), [
      {
        icon: 'image',
        label: t('photoReading.title'),
        description: t('photoReading.addHint'),
        onSelect: addFromPhoto,
      },
      {
        icon: 'table',
        label: t('imports.title'),
        description: t('imports.formats'),
        onSelect: () => navigation.navigate('Import'),
      },
      {
        icon: 'qrcode',
        label: t('transfer.receive'),
        description: t('transfer.receiveHint'),
        onSelect: () => navigation.navigate('TransferAccept'),
      },
    ]);
}
