import { fileRoutes } from '@kitwarden/contract/routes/files';
import sharp from 'sharp';
import {
  createItem,
  createJpeg,
  getItem,
  uploadDocument,
  uploadPhoto,
} from '../../support/gear';
import { expect, test } from '../../support/server-fixtures';

const UPLOADERS = { photo: uploadPhoto, document: uploadDocument };

function downloadImage(user, fileKey, route = fileRoutes.downloadFile) {
  return user.callRoute(route, { params: { fileKey } });
}

/** Orientation 6 turns the stored left edge, which is white here, into the top. */
async function createSidewaysJpeg() {
  return sharp(await createJpeg(2016, 3024, 'black'))
    .extend({ left: 2016, background: 'white' })
    .withMetadata({ orientation: 6 })
    .toBuffer();
}

async function describeImage(bytes) {
  const { width, height, orientation } = await sharp(bytes).metadata();
  const [topRightBrightness] = await sharp(bytes)
    .extract({ left: width - 1, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return {
    width,
    height,
    isUpright: orientation === undefined && topRightBrightness > 200,
  };
}

for (const [kind, upload] of Object.entries(UPLOADERS)) {
  test(`a ${kind} comes back without its GPS position`, async ({ owner }) => {
    const jpeg = await sharp(await createJpeg())
      .withExif({
        IFD3: {
          GPSLatitudeRef: 'N',
          GPSLatitude: '47/1 29/1 52/1',
          GPSMapDatum: 'WGS-84',
        },
      })
      .toBuffer();
    expect(jpeg.includes('WGS-84')).toBe(true);

    const stored = await downloadImage(
      owner,
      await upload(owner, await createItem(owner), jpeg),
    );

    expect((await sharp(stored).metadata()).exif).toBeUndefined();
  });
}

test('a 4032×3024 JPEG with orientation 6 is upright at 1536×2048, thumbnail too', async ({
  owner,
}) => {
  const fileKey = await uploadPhoto(
    owner,
    await createItem(owner),
    await createSidewaysJpeg(),
  );

  const photo = await downloadImage(owner, fileKey);
  const thumbnail = await downloadImage(
    owner,
    fileKey,
    fileRoutes.downloadThumbnail,
  );

  expect(await describeImage(photo)).toEqual({
    width: 1536,
    height: 2048,
    isUpright: true,
  });
  expect(await describeImage(thumbnail)).toEqual({
    width: 216,
    height: 288,
    isUpright: true,
  });
});

test('a photographed document is upright and keeps its resolution', async ({
  owner,
}) => {
  const fileKey = await uploadDocument(
    owner,
    await createItem(owner),
    await createSidewaysJpeg(),
  );

  expect(await describeImage(await downloadImage(owner, fileKey))).toEqual({
    width: 3024,
    height: 4032,
    isUpright: true,
  });
});

for (const format of ['png', 'webp']) {
  test(`a small ${format} photo is stored as a JPEG of the same size`, async ({
    owner,
  }) => {
    const image = await sharp(await createJpeg(300, 200))
      .toFormat(format)
      .toBuffer();

    const stored = await downloadImage(
      owner,
      await uploadPhoto(owner, await createItem(owner), image),
    );

    expect(await sharp(stored).metadata()).toMatchObject({
      format: 'jpeg',
      width: 300,
      height: 200,
    });
  });
}

test('the chosen cover comes first, and the other photos keep their order', async ({
  owner,
}) => {
  const item = await createItem(owner);
  const jpeg = await createJpeg();
  const first = await uploadPhoto(owner, item, jpeg);
  const second = await uploadPhoto(owner, item, jpeg);
  const third = await uploadPhoto(owner, item, jpeg);

  await owner.callRoute(fileRoutes.setCoverPhoto, {
    params: { id: item.id },
    body: { fileKey: third },
  });

  expect((await getItem(owner, item.id)).photoKeys).toEqual([
    third,
    first,
    second,
  ]);
});
