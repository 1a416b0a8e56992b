import { itemRoutes } from '@kitwarden/contract/routes/items';
import { createEndpoint } from '../http/endpoint';
import { deleteItem, listDeletedItems, restoreItem } from './deleted-items';
import { listHistory } from './history';
import { saveLoan } from './loans';
import { saveItem } from './save-item';
import { deleteService, saveService } from './services';

export const itemEndpoints = [
  createEndpoint(itemRoutes.saveItem, (context, { params, body }) =>
    saveItem(context, params.id, body),
  ),
  createEndpoint(itemRoutes.deleteItem, (context, { params, query }) =>
    deleteItem(context, params.id, query),
  ),
  createEndpoint(itemRoutes.listDeletedItems, (context, { query }) =>
    listDeletedItems(context, query.cursor),
  ),
  createEndpoint(itemRoutes.restoreItem, (context, { params }) =>
    restoreItem(context, params.id),
  ),
  createEndpoint(itemRoutes.listHistory, (context, { params, query }) =>
    listHistory(context, params.id, query.cursor),
  ),
  createEndpoint(itemRoutes.saveLoan, (context, { params, body }) =>
    saveLoan(context, params.id, params.loanId, body),
  ),
  createEndpoint(itemRoutes.saveService, (context, { params, body }) =>
    saveService(context, params.id, params.serviceId, body),
  ),
  createEndpoint(itemRoutes.deleteService, (context, { params }) =>
    deleteService(context, params.id, params.serviceId),
  ),
];
