import { itemRoutes } from '@kitwarden/contract/routes/items';
import { createEndpoint } from '../http/endpoint';
import { deleteKit, saveKit } from './kits';

export const kitEndpoints = [
  createEndpoint(itemRoutes.saveKit, (context, { params, body }) =>
    saveKit(context, params.id, body),
  ),
  createEndpoint(itemRoutes.deleteKit, (context, { params }) =>
    deleteKit(context, params.id),
  ),
];
