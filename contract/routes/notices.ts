import { z } from 'zod';
import { noticeSchema } from '../notices';
import type { Route } from '../route';

export const noticeRoutes = {
  claimNotices: {
    method: 'post',
    path: '/notices/claim',
    summary: 'Fetch undelivered notices, oldest first, and mark them delivered',
    response: z.object({ notices: z.array(noticeSchema), more: z.boolean() }),
  },
} as const satisfies Record<string, Route>;
