import {
  PHOTO_PREFIX_BYTES,
  PHOTO_RETRY_PREFIX_BYTES,
  type PhotoReading,
} from '@kitwarden/contract/photo-readings';
import { fileTypeFromFile } from 'file-type';
import { ApiError } from '../http/api-error';
import type { UploadedFile } from '../http/request-input';
import { listTagValues, readTags, type Tags } from './exiftool';
import { readBodyName, readLensName } from './gear-names';
import { findPrintedSerial } from './printed-serials';

// ExifTool's messages for a file that ends inside its metadata.
const TRUNCATED_METADATA =
  /format error|^(?:Error reading value|Bad offset) for (?:IFD0|ExifIFD|MakerNotes)|^(?:Bad|Short) (?:directory size for )?(?:IFD0|ExifIFD)/;
// And for one that ends early, but perhaps only inside its picture.
const TRUNCATED_FILE =
  /truncated|error reading|end of file|unknown \d+-byte header/i;

export async function readPhoto(file: UploadedFile): Promise<PhotoReading> {
  const tags = await readTags(file.path);
  // ExifTool knows more RAW formats, but names no type for a partial Fujifilm RAF.
  const mimes = [
    ...listTagValues(tags, 'MIMEType'),
    (await fileTypeFromFile(file.path))?.mime,
  ];
  if (!mimes.some(mime => mime?.startsWith('image/'))) {
    throw new ApiError('unreadablePhoto', { field: 'file' });
  }
  const reading = createReading(tags);
  const warnings = listTagValues(tags, 'Warning', 'Error');
  if (isTruncated(reading, warnings, file.sizeBytes)) {
    throw new ApiError('truncatedPhoto', { field: 'file' });
  }
  return reading;
}

function createReading(tags: Tags): PhotoReading {
  const body = readBodyName(tags);
  const lens = readLensName(tags);
  return {
    ...body,
    bodySerial: findPrintedSerial(
      listTagValues(
        tags,
        'SerialNumber',
        'BodySerialNumber',
        'CameraSerialNumber',
      ),
    ),
    lensManufacturer: lens.manufacturer,
    lensModel: lens.model,
    // A Canon body records an internal number of the lens.
    lensSerial:
      body.manufacturer === 'Canon'
        ? null
        : findPrintedSerial(listTagValues(tags, 'LensSerialNumber')),
  };
}

/** True when a serial that `reading` lacks could be in the bytes that are missing. */
function isTruncated(
  reading: PhotoReading,
  warnings: string[],
  sizeBytes: number,
): boolean {
  const canRetry = sizeBytes === PHOTO_PREFIX_BYTES;
  if (warnings.some(warning => TRUNCATED_METADATA.test(warning))) {
    return canRetry || reading.bodySerial === null;
  }
  // HEIC can keep all of its metadata behind the picture.
  const isPrefix =
    canRetry ||
    sizeBytes === PHOTO_RETRY_PREFIX_BYTES ||
    warnings.some(warning => TRUNCATED_FILE.test(warning));
  return isPrefix && reading.model === null && reading.bodySerial === null;
}
