import fs from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { shareSheet } from '../../../native/share-sheet';
import { writeStoredFile } from '../native-modules/blob-util';
import { createNativeError, shareModule } from '../native-modules/mocks';

function shareNamedFiles(...names: string[]) {
  const files = names.map((name, index) => {
    const path = `user/${index}`;
    writeStoredFile(path, `content ${index}`);
    return { path, name, mime: 'application/pdf' };
  });
  return shareSheet.shareFiles(files);
}

function getSharedPaths(): string[] {
  return shareModule.open.mock.lastCall[0].urls.map((url: string) =>
    fileURLToPath(url),
  );
}

beforeEach(() => {
  shareModule.open.mockResolvedValue({
    success: true,
    message: 'com.apple.UIKit.activity.Mail',
  });
});

test.each([
  ['Számla #2 100%.pdf', 'Számla #2 100%.pdf'],
  ['RF 50 f/1.8.pdf', 'RF 50 f_1.8.pdf'],
  ['../invoice.pdf', '_._invoice.pdf'],
])('shares "%s" as "%s"', async (name, expectedName) => {
  await shareNamedFiles(name);

  expect(getSharedPaths().map(path => basename(path))).toEqual([expectedName]);
});

test('shares two files that have the same name', async () => {
  await shareNamedFiles('Invoice.pdf', 'Invoice.pdf');

  expect(getSharedPaths().map(path => fs.readFileSync(path, 'utf8'))).toEqual([
    'content 0',
    'content 1',
  ]);
});

test('omits the anchor option, which the native module cannot resolve', async () => {
  await shareNamedFiles('Invoice.pdf');

  expect(shareModule.open.mock.lastCall[0]).not.toHaveProperty('anchor');
});

test('resolves on cancel', async () => {
  shareModule.open.mockResolvedValue({ success: false, message: '' });

  await expect(shareNamedFiles('Invoice.pdf')).resolves.toBeUndefined();
});

test('rejects when the share target fails', async () => {
  const error = createNativeError('error', 'activityError');
  shareModule.open.mockRejectedValue(error);

  await expect(shareNamedFiles('Invoice.pdf')).rejects.toBe(error);
});
