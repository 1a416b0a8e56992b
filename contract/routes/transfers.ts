import { z } from 'zod';
import { idParamsSchema, idSchema } from '../ids';
import type { Route } from '../route';
import {
  transferCodeSchema,
  transferPreviewSchema,
  transferSchema,
} from '../transfers';

// A code is a secret, so it is sent in the body and never in a URL.
const codeBodySchema = z.object({ code: transferCodeSchema });

export const transferRoutes = {
  createTransfer: {
    method: 'post',
    path: '/items/:id/transfer',
    summary: 'Create a one-time transfer code',
    params: idParamsSchema,
    body: z.object({ keepPrivate: z.boolean() }),
    response: transferSchema,
  },
  cancelTransfer: {
    method: 'delete',
    path: '/items/:id/transfer',
    summary: "Cancel an item's open transfer",
    params: idParamsSchema,
  },
  previewTransfer: {
    method: 'post',
    path: '/transfers/preview',
    summary: 'Read the summary of the transfer behind a code',
    body: codeBodySchema,
    response: transferPreviewSchema,
  },
  acceptTransfer: {
    method: 'post',
    path: '/transfers/accept',
    summary: 'Become the owner of the item behind a code',
    body: codeBodySchema,
    response: z.object({ itemId: idSchema }),
  },
  declineTransfer: {
    method: 'post',
    path: '/transfers/decline',
    summary: 'Decline the transfer behind a code',
    body: codeBodySchema,
  },
} as const satisfies Record<string, Route>;
