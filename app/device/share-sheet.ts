import type { HostInstance } from 'react-native';
import type { LocalFile } from './file-storage';

export interface ShareSheet {
  /**
   * Offers each file under its `name`, and resolves when the sheet closes, also
   * on cancel. On an iPad the sheet is a popover that points at `anchor`.
   */
  shareFiles(files: LocalFile[], anchor: HostInstance | null): Promise<void>;
}
