import { getFileExtension } from '@kitwarden/contract/files';
import { useAccount } from '../store/account-context';
import { useDevice } from '../store/app-context';
import type { FileReference } from '../store/file-cache';

export function useShareStoredFile(): (
  file: FileReference,
  title: string,
) => Promise<void> {
  const { shareSheet } = useDevice();
  const { fileCache } = useAccount();
  return async (file, title) => {
    const path = await fileCache.loadFile(file, 'original');
    await shareSheet.shareFiles([
      {
        path,
        name: `${title}.${getFileExtension(file.mime)}`,
        mime: file.mime,
      },
    ]);
  };
}
