import { Appearance, Linking } from 'react-native';
import type { Device } from '../app/device/device';
import { camera } from './camera';
import { pickFile } from './document-picker';
import { fileStorage } from './file-storage';
import { keyValueStorage } from './key-value-storage';
import { listenForNotificationTaps } from './notification-taps';
import { renderPdf } from './pdf-renderer';
import { PdfViewer } from './pdf-viewer';
import { pickOriginalPhoto, pickPhotos, takePhoto } from './photo-picker';
import { createPushService } from './push-service';
import { shareSheet } from './share-sheet';
import { tokenStorage } from './token-storage';

export function createIosDevice(): Device {
  const tapSource = listenForNotificationTaps();
  return {
    storage: keyValueStorage,
    tokenStorage,
    files: fileStorage,
    filePicker: { takePhoto, pickPhotos, pickOriginalPhoto, pickFile },
    camera,
    pdf: { renderPdf, PdfViewer },
    shareSheet,
    openSettings: () => Linking.openSettings(),
    setThemeMode: mode =>
      Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode),
    createPushService: noticeSource =>
      createPushService(noticeSource, tapSource),
  };
}
