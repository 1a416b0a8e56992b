import { z } from 'zod';
import { createIdListSchema } from '../ids';
import { MAX_NOTICES_PER_CLAIM } from '../limits';
import { noticeSchema } from '../notices';
import type { Route } from '../route';

export const noticeRoutes = {
  claimNotices: {
    method: 'post',
    path: '/notices/claim',
    summary: 'Fetch the notices that no device has claimed, oldest first',
    response: z.object({ notices: z.array(noticeSchema), more: z.boolean() }),
  },
  acknowledgeNotices: {
    method: 'post',
    path: '/notices/acknowledge',
    summary:
      'Confirm that claimed notices arrived, so that they are not mailed',
    body: z.object({ ids: createIdListSchema(MAX_NOTICES_PER_CLAIM) }),
  },
} as const satisfies Record<string, Route>;
