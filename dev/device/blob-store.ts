import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { TEMP_DIRECTORY } from '../../app/device/file-storage';

const store = createStore('kitwarden-files', 'blobs');
const objectUrlsByPath = new Map<string, string>();

function revokeObjectUrl(path: string): void {
  const url = objectUrlsByPath.get(path);
  if (url) {
    URL.revokeObjectURL(url);
    objectUrlsByPath.delete(path);
  }
}

/** The URL is stable until `path` is written or deleted. */
export async function getObjectUrl(path: string): Promise<string | null> {
  const blob = await get<Blob>(path, store);
  if (!blob) {
    return null;
  }
  const url = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
  objectUrlsByPath.set(path, url);
  return url;
}

export async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) {
    throw new Error(`No file exists at path "${path}".`);
  }
  return blob;
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob, store);
  revokeObjectUrl(path);
}

/** Resolves to the new file's path. */
export async function writeTempBlob(blob: Blob): Promise<string> {
  const path = `${TEMP_DIRECTORY}/${crypto.randomUUID()}`;
  await writeBlob(path, blob);
  return path;
}

export async function deleteBlobs(paths: string[]): Promise<void> {
  await delMany(paths, store);
  paths.forEach(revokeObjectUrl);
}

/** The paths of all files under `directory`, at any depth. */
export async function listBlobPaths(directory: string): Promise<string[]> {
  const paths = await keys<string>(store);
  return paths.filter(path => path.startsWith(`${directory}/`));
}
