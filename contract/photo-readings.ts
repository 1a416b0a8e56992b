import { z } from 'zod';

/** The app sends only this many leading bytes of a photo. */
export const PHOTO_PREFIX_BYTES = 256 * 1024;
/** After `truncatedPhoto`, the app tries once more with this many. */
export const PHOTO_RETRY_PREFIX_BYTES = 16 * 1024 * 1024;

/** What a photo's metadata says about its camera and lens. Null is unknown. */
export const photoReadingSchema = z.object({
  manufacturer: z.string().nullable(),
  model: z.string().nullable(),
  /** Both serials are normalised, and never a placeholder or an internal number. */
  bodySerial: z.string().nullable(),
  lensManufacturer: z.string().nullable(),
  lensModel: z.string().nullable(),
  lensSerial: z.string().nullable(),
});
export type PhotoReading = z.infer<typeof photoReadingSchema>;
