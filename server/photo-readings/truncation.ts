import {
  PHOTO_PREFIX_BYTES,
  PHOTO_RETRY_PREFIX_BYTES,
  type PhotoReading,
} from '@kitwarden/contract/photo-readings';
import { listTagValues, type Tags } from './exiftool';

// ExifTool's messages for a file that ends inside its metadata.
const TRUNCATED_METADATA =
  /format error|^(?:Error reading value|Bad offset) for (?:IFD0|ExifIFD|MakerNotes)|^(?:Bad|Short) (?:directory size for )?(?:IFD0|ExifIFD)/;
// And for one that ends early, but perhaps only inside its picture.
const TRUNCATED_FILE =
  /truncated|error reading|end of file|unknown \d+-byte header/i;
const HEIF_MIME = /^image\/(?:hei[cf]|avif)/;

/** True when a serial that `reading` lacks could be in the bytes that are missing. */
export function isTruncated(
  reading: PhotoReading,
  tags: Tags,
  sizeBytes: number,
): boolean {
  const canRetry = sizeBytes === PHOTO_PREFIX_BYTES;
  if (hasWarning(tags, TRUNCATED_METADATA)) {
    return canRetry || reading.bodySerial === null;
  }
  // HEIC and some RAW formats keep all of their metadata behind the picture.
  const isPartialFile =
    canRetry ||
    sizeBytes === PHOTO_RETRY_PREFIX_BYTES ||
    hasWarning(tags, TRUNCATED_FILE) ||
    !hasPicture(tags);
  return isPartialFile && reading.model === null && reading.bodySerial === null;
}

function hasWarning(tags: Tags, pattern: RegExp): boolean {
  return listTagValues(tags, 'Warning', 'Error').some(warning =>
    pattern.test(warning),
  );
}

/** ExifTool gives no warning for a file that ends between two of its parts. */
function hasPicture(tags: Tags): boolean {
  const [mime = ''] = listTagValues(tags, 'MIMEType');
  // HEIF states the picture's size in an index, long before the picture.
  const tagName = HEIF_MIME.test(mime) ? 'MediaDataSize' : 'ImageSize';
  return listTagValues(tags, tagName).length > 0;
}
