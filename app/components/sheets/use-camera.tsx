import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../device/file-picker';
import { useDevice } from '../../store/app-context';
import { promptWithSheet } from '../../store/sheet-store';
import { confirmAction } from './confirm-sheet';
import { ScannerSheet, type ScanRequest } from './scanner-sheet';

/** Both resolve to null on cancel, and after explaining a denied permission. */
interface CameraActions {
  takePhoto(): Promise<PickedFile | null>;
  scanCode(request: ScanRequest): Promise<string | null>;
}

export function useCamera(): CameraActions {
  const { t } = useTranslation();
  const { camera, filePicker, openSettings } = useDevice();

  async function obtainPermission(): Promise<boolean> {
    if (await camera.requestPermission()) {
      return true;
    }
    const isConfirmed = await confirmAction({
      title: t('scanner.deniedTitle'),
      message: t('scanner.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) {
      await openSettings();
    }
    return false;
  }

  return {
    takePhoto: async () =>
      (await obtainPermission()) ? filePicker.takePhoto() : null,
    scanCode: async request =>
      (await obtainPermission())
        ? promptWithSheet<string>(onAnswer => (
            <ScannerSheet {...request} onScan={onAnswer} />
          ))
        : null,
  };
}
