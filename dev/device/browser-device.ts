import type { Device } from '../../app/device/device';
import { showBanner } from './banner';
import { camera } from './camera';
import { filePicker } from './file-picker';
import { fileStorage } from './file-storage';
import { loadKeyValueStorage } from './key-value-storage';
import { pdfService } from './pdf-service';
import { createPushService } from './push-service';
import { shareSheet } from './share-sheet';
import { tokenStorage } from './token-storage';

export async function createBrowserDevice(): Promise<Device> {
  const storage = await loadKeyValueStorage();
  return {
    storage,
    tokenStorage,
    files: fileStorage,
    filePicker,
    camera,
    pdf: pdfService,
    shareSheet,
    // A page cannot open the browser's settings.
    openSettings: async () =>
      showBanner(
        'Permissions',
        'Change them in the site settings of your browser.',
      ),
    setThemeMode(mode) {
      document.documentElement.style.colorScheme =
        mode === 'system' ? 'light dark' : mode;
    },
    createPushService: noticeSource => createPushService(noticeSource, storage),
  };
}
