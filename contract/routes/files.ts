import { z } from 'zod';
import { documentFieldsSchema, uploadFieldsSchema } from '../files';
import { idParamsSchema, idSchema } from '../ids';
import type { Route } from '../route';

const fileKeySchema = z.object({ fileKey: idSchema });

const itemFileParamsSchema = idParamsSchema.extend(fileKeySchema.shape);

export const fileRoutes = {
  uploadFile: {
    method: 'post',
    path: '/items/:id/files',
    summary: 'Add a photo or a document to an item',
    params: idParamsSchema,
    body: uploadFieldsSchema,
    isMultipart: true,
    response: fileKeySchema,
  },
  updateDocument: {
    method: 'patch',
    path: '/items/:id/files/:fileKey',
    summary: "Change a document's type or title",
    params: itemFileParamsSchema,
    body: documentFieldsSchema.partial(),
  },
  deleteFile: {
    method: 'delete',
    path: '/items/:id/files/:fileKey',
    summary: 'Erase a photo or a document',
    params: itemFileParamsSchema,
  },
  setCoverPhoto: {
    method: 'put',
    path: '/items/:id/cover',
    summary: "Move a photo to the front of an item's photos",
    params: idParamsSchema,
    body: fileKeySchema,
  },
  downloadFile: {
    method: 'get',
    path: '/files/:fileKey',
    summary: 'Download a photo or a document',
    params: fileKeySchema,
    responseMime: '*/*',
  },
  downloadThumbnail: {
    method: 'get',
    path: '/files/:fileKey/thumbnail',
    summary: "Download a photo's thumbnail",
    params: fileKeySchema,
    responseMime: 'image/jpeg',
  },
} as const satisfies Record<string, Route>;
