import { pathToFileURL } from 'node:url';
import { fileStorage } from '../../../native/file-storage';
import { readStoredFile, writeStoredFile } from '../native-modules/blob-util';

describe('getUri', () => {
  test('returns a percent-encoded file URI', async () => {
    const absolutePath = writeStoredFile('user/photo', 'bytes');

    expect(await fileStorage.getUri('user/photo')).toBe(
      pathToFileURL(absolutePath).href,
    );
  });

  test('returns null for a missing file', async () => {
    expect(await fileStorage.getUri('user/photo')).toBeNull();
  });
});

test('readBase64 encodes the content', async () => {
  writeStoredFile('user/photo', 'bytes');

  expect(await fileStorage.readBase64('user/photo')).toBe('Ynl0ZXM=');
});

describe('moveFile', () => {
  test('moves concurrently into a directory that does not exist yet', async () => {
    writeStoredFile('temp/a', 'first');
    writeStoredFile('temp/b', 'second');

    await Promise.all([
      fileStorage.moveFile('temp/a', 'user/files/a'),
      fileStorage.moveFile('temp/b', 'user/files/b'),
    ]);

    expect(await fileStorage.listFiles('user/files')).toEqual(['a', 'b']);
    expect(await fileStorage.listFiles('temp')).toEqual([]);
  });

  test('replaces an existing target', async () => {
    writeStoredFile('temp/photo', 'new');
    writeStoredFile('user/photo', 'old');

    await fileStorage.moveFile('temp/photo', 'user/photo');

    expect(readStoredFile('user/photo')).toBe('new');
  });

  test('keeps the target when the source is missing', async () => {
    writeStoredFile('user/photo', 'old');

    await expect(
      fileStorage.moveFile('temp/photo', 'user/photo'),
    ).rejects.toThrow('No file exists');
    expect(readStoredFile('user/photo')).toBe('old');
  });
});

test.each([
  { byteCount: 4, expected: '0123' },
  { byteCount: 100, expected: '0123456789' },
])(
  'copyLeadingBytes copies at most $byteCount bytes',
  async ({ byteCount, expected }) => {
    writeStoredFile('temp/raw', '0123456789');

    await fileStorage.copyLeadingBytes(
      'temp/raw',
      'temp/slices/raw',
      byteCount,
    );

    expect(readStoredFile('temp/slices/raw')).toBe(expected);
  },
);

test('listFiles returns no names for a missing directory', async () => {
  expect(await fileStorage.listFiles('user')).toEqual([]);
});

describe('removePath', () => {
  test('removes a directory with its contents', async () => {
    writeStoredFile('user/files/photo', 'bytes');

    await fileStorage.removePath('user');

    expect(await fileStorage.getUri('user/files/photo')).toBeNull();
  });

  test('ignores a missing path', async () => {
    await expect(fileStorage.removePath('user')).resolves.toBeUndefined();
  });
});

describe('appendToForm', () => {
  const file = {
    path: 'user/invoice',
    name: 'számla.pdf',
    mime: 'application/pdf',
  };

  test('appends the file by its URI', async () => {
    const absolutePath = writeStoredFile(file.path, '%PDF-');
    const form = new FormData();
    const append = jest.spyOn(form, 'append');

    await fileStorage.appendToForm(form, file);

    expect(append).toHaveBeenCalledWith('file', {
      uri: pathToFileURL(absolutePath).href,
      name: 'számla.pdf',
      type: 'application/pdf',
    });
  });

  test('rejects a missing file', async () => {
    await expect(
      fileStorage.appendToForm(new FormData(), file),
    ).rejects.toThrow('No file exists');
  });
});
