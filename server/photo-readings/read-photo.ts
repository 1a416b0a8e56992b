import type { PhotoReading } from '@kitwarden/contract/photo-readings';
import { fileTypeFromFile } from 'file-type';
import { ApiError } from '../http/api-error';
import type { UploadedFile } from '../http/request-input';
import { listTagValues, readTags, type Tags } from './exiftool';
import { readBodyName, readLensName } from './gear-names';
import { findPrintedSerial } from './printed-serials';
import { isTruncated } from './truncation';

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
  if (isTruncated(reading, tags, file.sizeBytes)) {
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
