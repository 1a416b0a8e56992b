import {
  PHOTO_PREFIX_BYTES,
  PHOTO_RETRY_PREFIX_BYTES,
  type PhotoReading,
} from '@kitwarden/contract/photo-readings';
import { importRoutes } from '@kitwarden/contract/routes/imports';
import type { PickedFile } from '../device/file-picker';
import type { FileStorage } from '../device/file-storage';
import type { ApiClient } from './api-client';
import { hasErrorCode } from './request-error';

/** Sends only the start of the file, where the metadata is: camera files often pass the size limit. */
export async function readPhoto(
  api: ApiClient,
  files: FileStorage,
  photo: PickedFile,
): Promise<PhotoReading> {
  async function readPrefix(byteCount: number): Promise<PhotoReading> {
    const path = `${photo.path}.${byteCount}`;
    await files.copyLeadingBytes(photo.path, path, byteCount);
    return api.callRoute(
      importRoutes.readPhoto,
      {},
      { file: { path, name: 'photo', mime: 'application/octet-stream' } },
    );
  }

  try {
    return await readPrefix(PHOTO_PREFIX_BYTES);
  } catch (error) {
    if (
      hasErrorCode(error, 'truncatedPhoto') &&
      photo.sizeBytes > PHOTO_PREFIX_BYTES
    ) {
      return readPrefix(PHOTO_RETRY_PREFIX_BYTES);
    }
    throw error;
  }
}
