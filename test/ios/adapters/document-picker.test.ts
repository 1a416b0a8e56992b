import { pathToFileURL } from 'node:url';
import { pickFile } from '../../../native/document-picker';
import {
  readStoredFile,
  writeSystemTempFile,
} from '../native-modules/blob-util';
import {
  createNativeError,
  documentPickerModule,
} from '../native-modules/mocks';

const { pick } = documentPickerModule;

function mockPickedFile(name: string, type: string | null) {
  const uri = pathToFileURL(writeSystemTempFile(name, 'content')).href;
  pick.mockResolvedValue([{ uri, name, type, size: 7, error: null }]);
}

test('moves the file into the app storage', async () => {
  mockPickedFile('invoice.pdf', 'application/pdf');

  const file = await pickFile('document');

  expect(readStoredFile(file!.path)).toBe('content');
});

test('keeps accents and URI delimiters in the name and out of the path', async () => {
  mockPickedFile('Számla #2 100%.pdf', 'application/pdf');

  expect(await pickFile('document')).toEqual({
    path: expect.stringMatching(/^temp\/[\w-]+\.pdf$/),
    name: 'Számla #2 100%.pdf',
    mime: 'application/pdf',
    sizeBytes: 7,
  });
});

test('uses a generic MIME type when iOS has none for the file', async () => {
  mockPickedFile('IMG_0001.CR3', null);

  expect(await pickFile('image')).toMatchObject({
    mime: 'application/octet-stream',
  });
});

test.each([
  ['document', ['com.adobe.pdf', 'public.image']],
  ['image', ['public.image']],
  [
    'spreadsheet',
    [
      'public.comma-separated-values-text',
      'org.openxmlformats.spreadsheetml.sheet',
    ],
  ],
] as const)(
  'maps the filter "%s" to type identifiers',
  async (filter, expectedTypes) => {
    mockPickedFile('file', null);

    await pickFile(filter);

    expect(pick.mock.lastCall[0].type).toEqual(expectedTypes);
  },
);

test('resolves to null on cancel', async () => {
  pick.mockRejectedValue(
    createNativeError(
      'OPERATION_CANCELED',
      'user canceled the document picker',
    ),
  );

  expect(await pickFile('document')).toBeNull();
});

test('rejects when the picker cannot be presented', async () => {
  const error = createNativeError(
    'NULL_PRESENTER',
    'RCTPresentedViewController was nil',
  );
  pick.mockRejectedValue(error);

  await expect(pickFile('document')).rejects.toBe(error);
});

test('rejects when the library resolves with an unreadable file', async () => {
  pick.mockResolvedValue([
    {
      uri: 'file:///invoice.pdf',
      name: null,
      type: null,
      size: null,
      error: 'Permission denied',
    },
  ]);

  await expect(pickFile('document')).rejects.toThrow('Permission denied');
});
