import { randomBytes } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { PHOTO_PREFIX_BYTES } from '@kitwarden/contract/photo-readings';
import { importRoutes } from '@kitwarden/contract/routes/imports';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import sharp from 'sharp';
import { MAX_PROCESS_COUNT } from '../../../server/photo-readings/exiftool';
import { findPrintedSerial } from '../../../server/photo-readings/printed-serials';
import { createJpeg, createPdf } from '../../support/gear';
import { createBlankImage, createCameraPhoto } from '../../support/photos';
import { expect, test } from '../../support/server-fixtures';
import { listStoredFiles } from '../../support/stored-data';

function readPhoto(user, file) {
  return user.callRoute(importRoutes.readPhoto, { file });
}

function sendPhoto(user, file) {
  return user.sendRequest(importRoutes.readPhoto, { file });
}

/** Noise does not compress, so the file is larger than `PHOTO_PREFIX_BYTES`. */
function createNoiseImage() {
  const raw = { width: 1000, height: 1000, channels: 3 };
  return sharp(randomBytes(3_000_000), { raw });
}

test('a photo gives its body and its lens', async ({ owner }) => {
  const photo = await createCameraPhoto({
    Make: 'NIKON CORPORATION',
    Model: 'NIKON Z 6',
    BodySerialNumber: '0061-1416',
    LensModel: 'NIKKOR Z 50mm f/1.8 S',
    LensSerialNumber: '20012345',
  });

  expect(await readPhoto(owner, photo)).toEqual({
    manufacturer: 'Nikon',
    model: 'Z 6',
    bodySerial: '00611416',
    lensManufacturer: 'Nikon',
    lensModel: 'NIKKOR Z 50mm f/1.8 S',
    lensSerial: '20012345',
  });
});

const READINGS = {
  'a photo with a placeholder serial keeps its make and model': [
    { Make: 'LEICA CAMERA AG', Model: 'LEICA Q2', BodySerialNumber: '0000000' },
    { manufacturer: 'Leica', model: 'Q2', bodySerial: null },
  ],
  'the lens serial from a Canon body is not offered': [
    { Make: 'Canon', Model: 'Canon EOS R5', LensSerialNumber: '0000102549' },
    { model: 'EOS R5', lensSerial: null },
  ],
  'the brand in the model wins over the company': [
    { Make: 'RICOH IMAGING COMPANY, LTD.', Model: 'PENTAX K-3' },
    { manufacturer: 'Pentax', model: 'K-3' },
  ],
  "a phone's built-in lens is not offered": [
    {
      Make: 'Apple',
      Model: 'iPhone 15',
      LensModel: 'iPhone 15 back camera 6mm f/1.6',
    },
    { lensManufacturer: null, lensModel: null },
  ],
  'a serial that looks like an exponent stays text': [
    { BodySerialNumber: '12E45' },
    { bodySerial: '12E45' },
  ],
};

for (const [title, [tags, expected]] of Object.entries(READINGS)) {
  test(title, async ({ owner }) => {
    const reading = await readPhoto(owner, await createCameraPhoto(tags));

    expect(reading).toMatchObject(expected);
  });
}

test('a photo without metadata gives only nulls', async ({ owner }) => {
  const reading = await readPhoto(owner, await createJpeg());

  expect(new Set(Object.values(reading))).toEqual(new Set([null]));
});

test('placeholders and internal numbers are never a serial', () => {
  const values = [
    '0',
    'none',
    'No Lens',
    '9999999',
    '123456789',
    '4294967295',
    '1005a431',
    'AB12'.repeat(8),
    'x1?',
  ];

  expect(findPrintedSerial(values)).toBeNull();
});

test("a camera's label or padding is removed from a serial", () => {
  expect(findPrintedSerial(['No= 00004711'])).toBe('00004711');
  expect(findPrintedSerial(['000J12345678'])).toBe('J12345678');
});

test('the leading bytes of a large JPEG give the same reading as the whole', async ({
  owner,
}) => {
  const photo = await createCameraPhoto({}, createNoiseImage());

  const reading = await readPhoto(owner, photo.subarray(0, PHOTO_PREFIX_BYTES));

  expect(photo.length).toBeGreaterThan(PHOTO_PREFIX_BYTES);
  expect(reading).toEqual(await readPhoto(owner, photo));
});

test('a prefix that ends before the metadata is refused as truncated', async ({
  owner,
}) => {
  // This TIFF keeps its directory behind the picture, as some RAW files do.
  const photo = await createNoiseImage()
    .tiff({ compression: 'none' })
    .toBuffer();

  const response = await sendPhoto(
    owner,
    photo.subarray(0, PHOTO_PREFIX_BYTES),
  );

  expect(response).toBeApiError('truncatedPhoto');
});

test('a JPEG cut anywhere before the end of its serial is refused as truncated', async ({
  owner,
}) => {
  const serial = '6114168';
  const photo = await createCameraPhoto({ BodySerialNumber: serial });
  const lengths = fc.integer({
    min: 4,
    max: photo.indexOf(serial) + serial.length,
  });

  await fc.assert(
    fc.asyncProperty(lengths, async length => {
      expect(await sendPhoto(owner, photo.subarray(0, length))).toBeApiError(
        'truncatedPhoto',
      );
    }),
    { seed: 1, numRuns: 12 },
  );
});

test.describe('a HEIF', () => {
  function createHeif() {
    return createBlankImage().heif({ compression: 'av1' }).toBuffer();
  }

  for (const boxType of ['meta', 'mdat']) {
    test(`cut just before its "${boxType}" box is refused as truncated`, async ({
      owner,
    }) => {
      const photo = await createHeif();
      // A box starts with its size, in four bytes.
      const boxOffset = photo.indexOf(boxType) - 4;

      const response = await sendPhoto(owner, photo.subarray(0, boxOffset));

      expect(response).toBeApiError('truncatedPhoto');
    });
  }

  test('that is whole but has no metadata gives no serial', async ({
    owner,
  }) => {
    const reading = await readPhoto(owner, await createHeif());

    expect(reading.bodySerial).toBeNull();
  });
});

test('the first kilobytes of a Canon CRW are refused as truncated', async ({
  owner,
}) => {
  const header = Buffer.from('II\x1a\0\0\0HEAPCCDR');

  const response = await sendPhoto(owner, Buffer.concat([header], 3000));

  expect(response).toBeApiError('truncatedPhoto');
});

test('simultaneous readings share a bounded number of processes', async ({
  owner,
}) => {
  const photo = await createCameraPhoto();
  const runningProcesses = new Set();
  const processCounts = [];
  function trackProcess({ process: child }) {
    runningProcesses.add(child);
    processCounts.push(runningProcesses.size);
    child.once('exit', () => runningProcesses.delete(child));
  }

  subscribe('child_process', trackProcess);
  await Promise.all(range(12).map(() => readPhoto(owner, photo)));
  unsubscribe('child_process', trackProcess);

  expect(processCounts).toHaveLength(12);
  expect(Math.max(...processCounts)).toBeLessThanOrEqual(MAX_PROCESS_COUNT);
});

test('a file that is not a photo is refused', async ({ owner }) => {
  for (const file of [createPdf(), Buffer.from('text'), Buffer.alloc(64, 1)]) {
    expect(await sendPhoto(owner, file)).toBeApiError('unreadablePhoto');
  }
});

test('the server keeps no copy of the photo', async ({ server, owner }) => {
  const filesBefore = await listStoredFiles(server);

  await readPhoto(owner, await createCameraPhoto());

  expect(await listStoredFiles(server)).toEqual(filesBefore);
});
