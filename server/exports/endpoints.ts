import { exportRoutes } from '@kitwarden/contract/routes/exports';
import { createEndpoint } from '../http/endpoint';
import { downloadArchive } from './archive';
import { downloadSpreadsheet } from './spreadsheet';

export const exportEndpoints = [
  createEndpoint(exportRoutes.downloadSpreadsheet, (context, { query }) =>
    downloadSpreadsheet(context, query.language ?? context.user.language),
  ),
  createEndpoint(exportRoutes.downloadArchive, downloadArchive),
];
