import { z } from 'zod';
import type { Route } from '../route';

export const healthRoutes = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Answer 200 when the database does',
    isPublic: true,
    response: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Record<string, Route>;
