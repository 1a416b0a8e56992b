import { isHeicMime } from '@kitwarden/contract/files';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@kitwarden/contract/limits';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { v4 as generateId } from 'uuid';
import type { PickedFile } from '../../device/file-picker';
import { useFormatters } from '../../hooks/use-formatters';
import { useDevice } from '../../store/app-context';
import type { Attachment } from '../../store/gear-replica';
import { showToast } from '../../store/toasts';
import { type MenuOption, showMenu } from '../sheets/menu-sheet';
import { useCamera } from '../sheets/use-camera';

interface AttachmentPicker {
  pickPhotos(maxCount: number): Promise<Attachment[]>;
  pickDocument(): Promise<Attachment | null>;
}

/** Asks for a source, and refuses at once the files that the server would refuse. */
export function useAttachmentPicker(): AttachmentPicker {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { filePicker } = useDevice();
  const { takePhoto } = useCamera();

  function describeRejection({ sizeBytes, mime }: PickedFile): string | null {
    if (sizeBytes > MAX_FILE_BYTES) {
      return t('files.tooLarge', {
        size: formatFileSize(sizeBytes),
        max: MAX_FILE_MEGABYTES,
      });
    }
    if (sizeBytes === 0) {
      return t('errors.emptyFile');
    }
    return isHeicMime(mime) ? t('errors.unsupportedHeic') : null;
  }

  function toAttachment(picked: PickedFile): Attachment | null {
    const rejection = describeRejection(picked);
    if (rejection !== null) {
      showToast(rejection, 'error');
      return null;
    }
    const { path, name, mime, sizeBytes } = picked;
    return {
      file: { fileKey: generateId(), mime, sizeBytes },
      pickedPath: path,
      pickedName: name,
    };
  }

  function getPhotoSources(maxCount: number): MenuOption<PickedFile[]>[] {
    return [
      {
        icon: 'camera',
        label: t('files.takePhoto'),
        onSelect: async () => compact([await takePhoto()]),
      },
      {
        icon: 'images',
        label: t('files.fromLibrary'),
        onSelect: () => filePicker.pickPhotos(maxCount),
      },
    ];
  }

  return {
    async pickPhotos(maxCount) {
      const pickedFiles = await showMenu(
        t('files.addPhotos'),
        getPhotoSources(maxCount),
      );
      return compact((pickedFiles ?? []).map(toAttachment));
    },
    async pickDocument() {
      const pickedFiles = await showMenu(t('documents.add'), [
        {
          icon: 'folder-open',
          label: t('files.fromFiles'),
          onSelect: async () =>
            compact([await filePicker.pickFile('document')]),
        },
        ...getPhotoSources(1),
      ]);
      return pickedFiles?.[0] ? toAttachment(pickedFiles[0]) : null;
    },
  };
}
