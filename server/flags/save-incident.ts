import {
  type FlagType,
  INCIDENT_DEFAULTS,
  type IncidentFields,
  incidentFieldsSchema,
} from '@kitwarden/contract/flags';
import { MAX_ITEMS_PER_REQUEST } from '@kitwarden/contract/limits';
import { getFlagError } from '@kitwarden/contract/status';
import { and, count, eq, gt } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { assertNotSuspended } from '../accounts/profile';
import type { UserContext } from '../context';
import { isAnyOf } from '../db/columns';
import { insertRows } from '../db/insert-rows';
import { runIdempotently, type Transaction } from '../db/transaction';
import { ApiError, parseInput } from '../http/api-error';
import { type Actor, recordHistory } from '../items/history';
import { requireItems } from '../items/item-access';
import { recordGearChange } from '../sync/record-change';
import { addTime, getLatestDate } from '../time';
import { closeTransfers } from '../transfers/offer-transfer';
import { transfers } from '../transfers/tables';
import { publishFlags } from './publish-flags';
import { flags, incidents } from './tables';

/** As many as one request can hold, so that a whole studio can be reported at once. */
const MAX_FLAGS_PER_DAY = MAX_ITEMS_PER_REQUEST;

export function saveIncident(
  context: UserContext,
  incidentId: string,
  {
    itemIds = [],
    ...changes
  }: Partial<IncidentFields> & { itemIds?: string[] },
): Promise<void> {
  return runIdempotently(context, async (tx, user) => {
    assertNotSuspended(user);
    const incident = await upsertIncident(tx, user.id, incidentId, changes);
    const isOfIncident = eq(flags.incidentId, incidentId);
    const storedFlags = await tx.db
      .select({ itemId: flags.itemId, active: flags.active })
      .from(flags)
      .where(isOfIncident);

    // Ended flags count too, so a repeated request cannot undo a recovery.
    const newItemIds = difference(
      itemIds,
      storedFlags.flatMap(flag => flag.itemId ?? []),
    );
    const flaggedItemIds = storedFlags
      .filter(flag => flag.active)
      .flatMap(flag => flag.itemId ?? []);
    if (newItemIds.length > 0) {
      await createFlags(tx, user, incidentId, incident.type, newItemIds);
    } else if (storedFlags.length === 0) {
      throw new ApiError('required', { field: 'itemIds' });
    } else if (flaggedItemIds.length === 0) {
      throw new ApiError('flagClosed');
    }
    await publishFlags(tx, isOfIncident);
    await recordGearChange(tx, user.id, [...flaggedItemIds, ...newItemIds]);
  });
}

async function upsertIncident(
  { db, now }: Transaction,
  ownerId: string,
  incidentId: string,
  changes: Partial<IncidentFields>,
): Promise<IncidentFields> {
  const [stored] = await db
    .select()
    .from(incidents)
    .where(eq(incidents.id, incidentId));
  if (stored && stored.ownerId !== ownerId) {
    throw new ApiError('notFound');
  }
  const fields = parseInput(incidentFieldsSchema, {
    ...INCIDENT_DEFAULTS,
    ...stored,
    ...changes,
  });
  if (fields.date > getLatestDate(now)) {
    throw new ApiError('dateInFuture', { field: 'date' });
  }
  await db
    .insert(incidents)
    .values({ ...fields, id: incidentId, ownerId })
    .onConflictDoUpdate({ target: incidents.id, set: fields });
  return fields;
}

async function createFlags(
  tx: Transaction,
  owner: Actor,
  incidentId: string,
  flagType: FlagType,
  itemIds: string[],
): Promise<void> {
  for (const item of await requireItems(tx.db, owner.id, itemIds)) {
    const errorCode = getFlagError(item);
    if (errorCode) {
      throw new ApiError(errorCode, {
        field: 'itemIds',
        values: { itemId: item.id },
      });
    }
  }
  await assertBelowDailyLimit(tx, owner.id, itemIds.length);
  await closeTransfers(tx, 'cancelled', isAnyOf(transfers.itemId, itemIds));
  await insertRows(
    tx.db,
    flags,
    itemIds.map(itemId => ({ incidentId, itemId, createdAt: tx.now })),
  );
  await recordHistory(tx, owner, itemIds, {
    kind: 'flagged',
    details: { flagType },
  });
}

async function assertBelowDailyLimit(
  { db, now }: Transaction,
  ownerId: string,
  newFlagCount: number,
): Promise<void> {
  const [recent] = await db
    .select({ flagCount: count() })
    .from(flags)
    .innerJoin(incidents, eq(incidents.id, flags.incidentId))
    .where(
      and(
        eq(incidents.ownerId, ownerId),
        gt(flags.createdAt, addTime(now, -1, 'day')),
      ),
    );
  if ((recent?.flagCount ?? 0) + newFlagCount > MAX_FLAGS_PER_DAY) {
    throw new ApiError('tooManyFlags');
  }
}
