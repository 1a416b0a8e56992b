import { importRoutes } from '@kitwarden/contract/routes/imports';
import { createEndpoint } from '../http/endpoint';
import { importSpreadsheet, previewImport } from './import-spreadsheet';

export const importEndpoints = [
  createEndpoint(importRoutes.previewImport, (context, { body, file }) =>
    previewImport(context, file.path, body),
  ),
  createEndpoint(importRoutes.importSpreadsheet, (context, { body, file }) =>
    importSpreadsheet(context, file.path, body),
  ),
];
