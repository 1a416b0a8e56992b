import type { LocalFile } from './file-storage';

export interface ShareSheet {
  /** Offers each file under its `name`. Resolves when the sheet closes, also on cancel. */
  shareFiles(files: LocalFile[]): Promise<void>;
}
