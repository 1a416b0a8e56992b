import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/connection';
import { requireFound } from '../http/api-error';
import { flags, incidents } from './tables';

export async function requireFlagOwnerId(
  db: Queryable,
  flagId: string,
): Promise<string> {
  const [flag] = await db
    .select({ ownerId: incidents.ownerId })
    .from(flags)
    .innerJoin(incidents, eq(incidents.id, flags.incidentId))
    .where(eq(flags.id, flagId));
  return requireFound(flag).ownerId;
}
