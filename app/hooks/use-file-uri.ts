import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../store/account-context';
import { useDevice } from '../store/app-context';
import type { FileReference, FileVariant } from '../store/file-cache';

/** The URI of a local copy, so that no token is needed and it opens offline. */
export function useFileUri(
  { fileKey, mime }: FileReference,
  variant: FileVariant,
): UseQueryResult<string | null> {
  const { files } = useDevice();
  const { fileCache } = useAccount();
  return useQuery({
    queryKey: ['file', fileKey, variant],
    queryFn: async () =>
      files.getUri(await fileCache.loadFile({ fileKey, mime }, variant)),
    // The content under a file key never changes.
    staleTime: Infinity,
  });
}
