import { z } from 'zod';
import { timestampSchema } from './dates';
import { idSchema } from './ids';
import { MAX_LENGTH } from './limits';
import { createTextSchema } from './text';

export const DOCUMENT_TYPES = [
  'invoice',
  'warranty',
  'manual',
  'other',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const documentFieldsSchema = z.object({
  type: z.enum(DOCUMENT_TYPES),
  title: createTextSchema(MAX_LENGTH.documentTitle).min(1),
});
export type DocumentFields = z.infer<typeof documentFieldsSchema>;

export const documentSchema = documentFieldsSchema.extend({
  id: idSchema,
  fileKey: idSchema,
  mime: z.string(),
  sizeBytes: z.int(),
  addedAt: timestampSchema,
});
export type ItemDocument = z.infer<typeof documentSchema>;

/**
 * The text parts of an upload. `id` becomes the file key, and a document's id,
 * so the device can refer to a file before it has been uploaded.
 */
export const uploadFieldsSchema = z.discriminatedUnion('kind', [
  z.object({ id: idSchema, kind: z.literal('photo') }),
  documentFieldsSchema.extend({ id: idSchema, kind: z.literal('document') }),
]);
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const PDF_MIME = 'application/pdf';
export const JPEG_MIME = 'image/jpeg';

/** The server stores every image as JPEG, so there are only two extensions. */
export function getFileExtension(mime: string): 'pdf' | 'jpg' {
  return mime === PDF_MIME ? 'pdf' : 'jpg';
}

/** HEIC or HEIF, which the server cannot decode. */
export function isHeicMime(mime: string): boolean {
  return mime.startsWith('image/hei');
}
