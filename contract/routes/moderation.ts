import { z } from 'zod';
import { idParamsSchema } from '../ids';
import { MAX_LENGTH } from '../limits';
import type { Route } from '../route';
import { createTextSchema } from '../text';

export const reportReasonSchema = createTextSchema(MAX_LENGTH.reportReason);

const reportBodySchema = z.object({ reason: reportReasonSchema.default('') });

export const moderationRoutes = {
  reportThread: {
    method: 'post',
    path: '/threads/:id/report',
    summary: 'Send a copy of a thread to the moderator',
    params: idParamsSchema,
    body: reportBodySchema,
  },
  reportFlag: {
    method: 'post',
    path: '/flags/:id/report',
    summary: 'Tell the moderator that a flag is false',
    params: idParamsSchema,
    body: reportBodySchema,
  },
} as const satisfies Record<string, Route>;
