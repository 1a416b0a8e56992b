import { MAX_PHOTO_EDGE_PIXELS } from '@kitwarden/contract/limits';
import sharp from 'sharp';
import { ApiError } from '../http/api-error';

const MAX_MEGAPIXELS = 120;

const RENDITIONS = {
  photo: { maxEdgePixels: MAX_PHOTO_EDGE_PIXELS, quality: 85 },
  // Larger, so that the small print of a scanned invoice stays legible.
  document: { maxEdgePixels: 6000, quality: 90 },
  thumbnail: { maxEdgePixels: 288, quality: 70 },
};

// Each image is read once, so the cache would only hold memory and file handles.
sharp.cache(false);

/** An upright JPEG without metadata, and therefore without a location. */
export async function renderImage(
  input: string | Buffer,
  rendition: keyof typeof RENDITIONS,
): Promise<Buffer> {
  const { maxEdgePixels, quality } = RENDITIONS[rendition];
  const image = sharp(input, { limitInputPixels: false, failOn: 'truncated' });
  const { width, height } = await image.metadata().catch(rejectCorruptImage);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError('imageTooLarge', {
      field: 'file',
      values: { max: MAX_MEGAPIXELS },
    });
  }
  return image
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer()
    .catch(rejectCorruptImage);
}

function rejectCorruptImage(): never {
  throw new ApiError('corruptImage', { field: 'file' });
}
