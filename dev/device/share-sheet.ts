import type { ShareSheet } from '../../app/device/share-sheet';
import { readBlob } from './blob-store';

export const shareSheet: ShareSheet = {
  async shareFiles(files) {
    for (const { path, name } of files) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await readBlob(path));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    }
  },
};
