import { healthRoutes } from '@kitwarden/contract/routes/health';
import { sql } from 'drizzle-orm';
import { createPublicEndpoint } from '../http/endpoint';

export const healthEndpoints = [
  createPublicEndpoint(healthRoutes.getHealth, async ({ db }) => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  }),
];
