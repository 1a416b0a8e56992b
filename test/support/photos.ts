import sharp from 'sharp';

export function createBlankImage() {
  return sharp({
    create: { width: 64, height: 48, channels: 3, background: 'teal' },
  });
}

/** A JPEG with EXIF tags, such as `BodySerialNumber`, `LensModel` and `LensSerialNumber`. */
export function createCameraPhoto(
  { Make = 'FUJIFILM', Model = 'X-T5', ...exifTags } = {},
  image = createBlankImage(),
) {
  return image
    .withExif({ IFD0: { Make, Model }, IFD2: exifTags })
    .jpeg()
    .toBuffer();
}
