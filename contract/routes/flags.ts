import { z } from 'zod';
import {
  checkResultSchema,
  flagActivitySchema,
  incidentFieldsSchema,
} from '../flags';
import { idParamsSchema, itemIdsSchema } from '../ids';
import { MAX_LENGTH } from '../limits';
import { normalizeManufacturer } from '../manufacturers';
import type { Route } from '../route';
import { serialQuerySchema } from '../serials';
import { createTextSchema } from '../text';

export const flagRoutes = {
  saveIncident: {
    method: 'put',
    path: '/incidents/:id',
    summary:
      'Flag all of the items or none, or change the fields of their incident',
    params: idParamsSchema,
    body: incidentFieldsSchema
      .extend({ itemIds: itemIdsSchema.min(1) })
      .partial(),
  },
  recoverItem: {
    method: 'delete',
    path: '/items/:id/flag',
    summary: 'Mark an item recovered, which also closes its open loan',
    params: idParamsSchema,
  },
  recoverItems: {
    method: 'post',
    path: '/recoveries',
    summary: 'Mark all of the items recovered, or none',
    body: z.object({ itemIds: itemIdsSchema.min(1) }),
  },
  getFlagActivity: {
    method: 'get',
    path: '/items/:id/flag/activity',
    summary: 'Read how often other users have checked a flagged item',
    params: idParamsSchema,
    response: flagActivitySchema,
  },
  checkSerial: {
    method: 'get',
    path: '/flags',
    summary: 'Check a serial; every call counts towards the hourly limit',
    query: z.object({
      serialNorm: serialQuerySchema,
      manufacturerNorm: createTextSchema(MAX_LENGTH.manufacturer)
        .overwrite(normalizeManufacturer)
        .default(''),
    }),
    response: checkResultSchema,
  },
} as const satisfies Record<string, Route>;
