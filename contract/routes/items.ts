import { z } from 'zod';
import { historyEventSchema } from '../history';
import { idParamsSchema, idSchema } from '../ids';
import { itemFieldsSchema } from '../item-fields';
import { deletedItemSchema, itemSchema } from '../items';
import { kitChangesSchema } from '../kits';
import { loanFieldsSchema } from '../loans';
import { pageQuerySchema, pageSchema } from '../pagination';
import type { Route } from '../route';
import { serviceFieldsSchema } from '../services';
import { syncPageSchema } from '../sync';

const serviceParamsSchema = idParamsSchema.extend({ serviceId: idSchema });

export const itemRoutes = {
  getSyncPage: {
    method: 'get',
    path: '/sync',
    summary: 'Page through the items, removals and kits newer than a cursor',
    query: z.object({ since: z.string().optional() }),
    response: syncPageSchema,
  },
  saveItem: {
    method: 'put',
    path: '/items/:id',
    summary: 'Create an item, or change the fields that are sent',
    params: idParamsSchema,
    body: itemFieldsSchema.partial(),
    response: itemSchema,
  },
  deleteItem: {
    method: 'delete',
    path: '/items/:id',
    summary: 'Soft-delete an item, erase its files and end its flag',
    params: idParamsSchema,
    // Keeps a deletion that was queued offline from withdrawing a later flag.
    query: z.object({ unlessFlagged: z.stringbool().default(false) }),
  },
  listDeletedItems: {
    method: 'get',
    path: '/deleted-items',
    summary: 'List the items that can still be restored, newest first',
    query: pageQuerySchema,
    response: pageSchema.extend({ items: z.array(deletedItemSchema) }),
  },
  restoreItem: {
    method: 'post',
    path: '/items/:id/restore',
    summary: 'Restore a deleted item, without its files and flag',
    params: idParamsSchema,
  },
  listHistory: {
    method: 'get',
    path: '/items/:id/history',
    summary: "Page through an item's history, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: pageSchema.extend({ events: z.array(historyEventSchema) }),
  },
  saveLoan: {
    method: 'put',
    path: '/items/:id/loans/:loanId',
    summary: 'Create a loan, or change the fields that are sent',
    params: idParamsSchema.extend({ loanId: idSchema }),
    body: loanFieldsSchema.partial(),
  },
  saveService: {
    method: 'put',
    path: '/items/:id/services/:serviceId',
    summary: 'Create a service entry, or change the fields that are sent',
    params: serviceParamsSchema,
    body: serviceFieldsSchema.partial(),
  },
  deleteService: {
    method: 'delete',
    path: '/items/:id/services/:serviceId',
    summary: 'Delete a service entry and keep its documents',
    params: serviceParamsSchema,
  },
  saveKit: {
    method: 'put',
    path: '/kits/:id',
    summary: 'Create or rename a kit, and add or remove members',
    params: idParamsSchema,
    body: kitChangesSchema,
  },
  deleteKit: {
    method: 'delete',
    path: '/kits/:id',
    summary: 'Delete a kit and keep its items',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Route>;
