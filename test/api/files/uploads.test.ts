import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES } from '@kitwarden/contract/limits';
import { fileRoutes } from '@kitwarden/contract/routes/files';
import { runConcurrently } from '../../support/concurrency';
import {
  createItem,
  createJpeg,
  createPdf,
  getItem,
  uploadDocument,
  uploadPhoto,
} from '../../support/gear';
import { startPartialUpload } from '../../support/partial-upload';
import { expect, test } from '../../support/server-fixtures';
import { listStoredFiles } from '../../support/stored-data';
import { transferItem } from '../../support/transfers';

const HTML = Buffer.from('<!doctype html><script>alert(1)</script>');
// The `ftyp` box with which an iPhone's HEIC file starts.
const HEIC = Buffer.from(
  '\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(512, '\0'),
);

function sendUpload(user, item, kind, file, id = randomUUID()) {
  return user.sendRequest(fileRoutes.uploadFile, {
    params: { id: item.id },
    body: { id, kind, type: 'invoice', title: 'Invoice' },
    file,
  });
}

/** A small file whose header claims 60,000 × 60,000 pixels. */
async function createAbsurdJpeg() {
  const jpeg = await createJpeg();
  const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(60_000, frameHeaderIndex + 5);
  jpeg.writeUInt16BE(60_000, frameHeaderIndex + 7);
  return jpeg;
}

for (const [description, kind, createFile, code] of [
  [
    'HTML named .pdf',
    'document',
    () => new File([HTML], 'invoice.pdf', { type: 'application/pdf' }),
    'unsupportedDocument',
  ],
  [
    'an SVG',
    'photo',
    () => Buffer.from('<svg width="9" height="9"/>'),
    'unsupportedPhoto',
  ],
  ['a PDF', 'photo', createPdf, 'unsupportedPhoto'],
  ['an empty file', 'document', () => Buffer.alloc(0), 'emptyFile'],
  ['a missing file', 'document', () => undefined, 'required'],
  ['an image of absurd dimensions', 'photo', createAbsurdJpeg, 'imageTooLarge'],
  [
    'a truncated JPEG',
    'photo',
    async () => (await createJpeg()).subarray(0, 900),
    'corruptImage',
  ],
  ['a HEIC image', 'photo', () => HEIC, 'unsupportedHeic'],
  ['a HEIC image', 'document', () => HEIC, 'unsupportedHeic'],
  [
    'a PDF one byte over 20 MB',
    'document',
    () => createPdf(MAX_FILE_BYTES + 1),
    'fileTooLarge',
  ],
]) {
  test(`${description} as a ${kind} is refused with ${code} and leaves no file`, async ({
    server,
    owner,
  }) => {
    const filesBefore = await listStoredFiles(server);

    const response = await sendUpload(
      owner,
      await createItem(owner),
      kind,
      await createFile(),
    );

    expect(response).toBeApiError(code, 'file');
    expect(await listStoredFiles(server)).toEqual(filesBefore);
  });
}

test('a PDF of exactly 20 MB comes back byte for byte', async ({ owner }) => {
  const pdf = createPdf(MAX_FILE_BYTES);

  const fileKey = await uploadDocument(owner, await createItem(owner), pdf);

  const stored = await owner.callRoute(fileRoutes.downloadFile, {
    params: { fileKey },
  });
  expect(stored.equals(pdf)).toBe(true);
});

test("a file's type comes from its bytes and not from its label", async ({
  owner,
}) => {
  const item = await createItem(owner);

  await uploadDocument(
    owner,
    item,
    new File([await createJpeg()], 'scan.pdf', { type: 'application/pdf' }),
  );

  expect((await getItem(owner, item.id)).documents).toMatchObject([
    { mime: 'image/jpeg' },
  ]);
});

test('of eleven photos sent at once, exactly one is refused', async ({
  owner,
}) => {
  const item = await createItem(owner);
  const jpeg = await createJpeg();

  const responses = await runConcurrently(11, () =>
    sendUpload(owner, item, 'photo', jpeg),
  );

  expect(responses.flatMap(response => response.body.code ?? [])).toEqual([
    'tooManyPhotos',
  ]);
  expect((await getItem(owner, item.id)).photoKeys).toHaveLength(10);
});

test('an upload with a known id makes no second file', async ({
  server,
  owner,
}) => {
  const item = await createItem(owner);
  const fileKey = await uploadDocument(owner, item, createPdf());
  const filesBefore = await listStoredFiles(server);

  const { body } = await sendUpload(
    owner,
    item,
    'document',
    createPdf(),
    fileKey,
  );

  expect(body).toEqual({ fileKey });
  expect(await listStoredFiles(server)).toEqual(filesBefore);
});

test('an interrupted upload leaves nothing behind', async ({
  server,
  owner,
}) => {
  const item = await createItem(owner);
  const filesBefore = await listStoredFiles(server);
  const upload = await startPartialUpload(server, owner, item);

  upload.abort();

  await expect.poll(() => listStoredFiles(server)).toEqual(filesBefore);
  expect(await getItem(owner, item.id)).toEqual(item);
});

test('a title keeps its accents', async ({ owner }) => {
  const item = await createItem(owner);

  await uploadDocument(owner, item, createPdf(), { title: 'Fénymérő számla' });

  expect((await getItem(owner, item.id)).documents).toMatchObject([
    { title: 'Fénymérő számla' },
  ]);
});

test("a download is an attachment whose headers hold none of the user's text", async ({
  owner,
}) => {
  const fileKey = await uploadDocument(
    owner,
    await createItem(owner),
    createPdf(),
    { title: 'a"\r\nSet-Cookie: b' },
  );

  const { headers } = await owner.sendRequest(fileRoutes.downloadFile, {
    params: { fileKey },
  });

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': `attachment; filename=${fileKey}.pdf`,
    'x-content-type-options': 'nosniff',
  });
});

test('deleting a photo erases it and its thumbnail from disk', async ({
  server,
  owner,
}) => {
  const item = await createItem(owner);
  const filesBefore = await listStoredFiles(server);
  const fileKey = await uploadPhoto(owner, item, await createJpeg());

  await owner.callRoute(fileRoutes.deleteFile, {
    params: { id: item.id, fileKey },
  });

  expect(await listStoredFiles(server)).toEqual(filesBefore);
});

test('a former owner gets the same 404 as for a missing file', async ({
  owner,
  recipient,
}) => {
  const item = await createItem(owner);
  const fileKey = await uploadDocument(owner, item, createPdf());
  await transferItem(owner, recipient, item);

  const transferred = await owner.sendRequest(fileRoutes.downloadFile, {
    params: { fileKey },
  });
  const missing = await owner.sendRequest(fileRoutes.downloadFile, {
    params: { fileKey: randomUUID() },
  });

  expect(transferred).toBeApiError('notFound');
  expect(transferred.body).toEqual(missing.body);
});
