import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import { dirname, join } from 'node:path';
import { createNativeError } from './mocks';

type Callback = (...results: unknown[]) => void;

// The space exposes a file URI that was not percent-encoded, or not decoded.
const APP_CONTAINER = join(os.tmpdir(), `kitwarden container ${randomUUID()}`);
const DOCUMENT_DIRECTORY = join(APP_CONTAINER, 'Documents');

function writeFile(absolutePath: string, content: string) {
  fs.mkdirSync(dirname(absolutePath), { recursive: true });
  fs.writeFileSync(absolutePath, content);
  return absolutePath;
}

/** Writes where pickers and the PDF renderer do. Returns the absolute path. */
export function writeSystemTempFile(name: string, content: string) {
  return writeFile(join(APP_CONTAINER, 'tmp', name), content);
}

export function writeStoredFile(path: string, content: string) {
  return writeFile(join(DOCUMENT_DIRECTORY, 'storage', path), content);
}

export function readStoredFile(path: string) {
  return fs.readFileSync(join(DOCUMENT_DIRECTORY, 'storage', path), 'utf8');
}

export function removeAppContainer() {
  fs.rmSync(APP_CONTAINER, { recursive: true, force: true });
}

function reportResult(callback: Callback, operation: () => unknown) {
  try {
    callback(null, operation());
  } catch (error) {
    callback(String(error));
  }
}

// NSFileManager neither overwrites a target nor creates its directory.
function copyFile(sourcePath: string, targetPath: string) {
  fs.copyFileSync(sourcePath, targetPath, fs.constants.COPYFILE_EXCL);
}

/** The behaviour of ReactNativeBlobUtil.mm, on a temporary directory. */
export const blobUtilModule = {
  getConstants: () => ({
    DocumentDir: DOCUMENT_DIRECTORY,
    CacheDir: join(APP_CONTAINER, 'Library/Caches'),
  }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  cancelRequest: jest.fn(),
  enableProgressReport: jest.fn(),

  exists(path: string, callback: Callback) {
    const stats = fs.statSync(path, { throwIfNoEntry: false });
    callback(stats !== undefined, stats?.isDirectory() ?? false);
  },
  stat(path: string, callback: Callback) {
    reportResult(callback, () => ({ size: String(fs.statSync(path).size) }));
  },
  unlink(path: string, callback: Callback) {
    reportResult(callback, () =>
      fs.rmSync(path, { recursive: true, force: true }),
    );
  },
  cp(sourcePath: string, targetPath: string, callback: Callback) {
    reportResult(callback, () => copyFile(sourcePath, targetPath));
  },
  mv(sourcePath: string, targetPath: string, callback: Callback) {
    reportResult(callback, () => {
      copyFile(sourcePath, targetPath);
      fs.rmSync(sourcePath);
    });
  },
  async mkdir(path: string) {
    if (fs.existsSync(path)) {
      throw createNativeError('EEXIST', `Directory '${path}' already exists`);
    }
    fs.mkdirSync(path, { recursive: true });
  },
  async slice(
    sourcePath: string,
    targetPath: string,
    start: number,
    end: number,
  ) {
    fs.writeFileSync(
      targetPath,
      fs.readFileSync(sourcePath).subarray(start, end),
    );
  },
  ls: async (path: string) => fs.readdirSync(path),
  readFile: async (path: string, encoding: BufferEncoding) =>
    fs.readFileSync(path, encoding),
};
