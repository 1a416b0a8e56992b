import type { Camera } from './camera';
import type { FilePicker } from './file-picker';
import type { FileStorage } from './file-storage';
import type { KeyValueStorage } from './key-value-storage';
import type { PdfService } from './pdf-service';
import type { NoticeSource, PushService } from './push-service';
import type { ShareSheet } from './share-sheet';
import type { TokenStorage } from './token-storage';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

/** Everything that the app needs from the platform. The entry point supplies it. */
export interface Device {
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  files: FileStorage;
  filePicker: FilePicker;
  camera: Camera;
  pdf: PdfService;
  shareSheet: ShareSheet;
  /** Opens the app's page in the system settings, where permissions are changed. */
  openSettings(): Promise<void>;
  /** Makes the system's own controls and sheets follow the app's theme. */
  setThemeMode(mode: ThemeMode): void;
  createPushService(noticeSource: NoticeSource): PushService;
}
