import {
  importFieldsSchema,
  importPreviewSchema,
  importResultSchema,
} from '../imports';
import { photoReadingSchema } from '../photo-readings';
import type { Route } from '../route';

export const importRoutes = {
  previewImport: {
    method: 'post',
    path: '/imports/preview',
    summary: 'Show what each row of a CSV or .xlsx would become; save nothing',
    body: importFieldsSchema,
    isMultipart: true,
    response: importPreviewSchema,
  },
  importSpreadsheet: {
    method: 'post',
    path: '/imports',
    summary: 'Add the rows that the same preview marks as added, all or none',
    body: importFieldsSchema,
    isMultipart: true,
    response: importResultSchema,
  },
  readPhoto: {
    method: 'post',
    path: '/photo-readings',
    summary: 'Read the camera and lens from the leading bytes of a photo',
    isMultipart: true,
    response: photoReadingSchema,
  },
} as const satisfies Record<string, Route>;
