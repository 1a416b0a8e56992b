import { itemRoutes } from '@kitwarden/contract/routes/items';
import { createEndpoint } from '../http/endpoint';
import { getSyncPage } from './sync-page';

export const syncEndpoints = [
  createEndpoint(itemRoutes.getSyncPage, (context, { query }) =>
    getSyncPage(context, query.since),
  ),
];
