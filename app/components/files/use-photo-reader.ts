import type { PhotoReading } from '@kitwarden/contract/photo-readings';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/api-context';
import { readPhoto } from '../../api/read-photo';
import { useDevice } from '../../store/app-context';
import { showMenu } from '../sheets/menu-sheet';
import { runWithProgress } from '../sheets/progress-sheet';

/** Returns a function that asks for a photo and reads its camera and lens. Null is a cancel. */
export function usePhotoReader(): () => Promise<PhotoReading | null> {
  const { t } = useTranslation();
  const api = useApi();
  const { filePicker, files } = useDevice();

  return async () => {
    const photo = await showMenu(t('photoReading.title'), [
      {
        icon: 'images',
        label: t('files.fromLibrary'),
        onSelect: () => filePicker.pickOriginalPhoto(),
      },
      {
        icon: 'folder-open',
        label: t('files.fromFiles'),
        onSelect: () => filePicker.pickFile('image'),
      },
    ]);
    return (
      photo &&
      runWithProgress(t('photoReading.title'), () =>
        readPhoto(api, files, photo),
      )
    );
  };
}
