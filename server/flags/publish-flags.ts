import { normalizeManufacturer } from '@kitwarden/contract/manufacturers';
import { getSimilarityKeys } from '@kitwarden/contract/serials';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../db/columns';
import { insertRows } from '../db/insert-rows';
import type { Transaction } from '../db/transaction';
import { items } from '../items/tables';
import { reportFormerOwnerFlags } from '../moderation/reports';
import { flagIndex, flags, incidents } from './tables';

/** Rewrites the index entries of the matching active flags from their items and incidents. */
export async function publishFlags(
  tx: Transaction,
  condition: SQL,
): Promise<void> {
  const { serials, category, manufacturer, model } = items;
  const { type, date, publicNote } = incidents;
  const published = await tx.db
    .update(flags)
    .set({
      subject: sql`jsonb_build_object(
        'category', ${category}, 'manufacturer', ${manufacturer}, 'model', ${model}, 'type', ${type}
      )`,
    })
    .from(items)
    .innerJoin(incidents, eq(incidents.ownerId, items.ownerId))
    .where(
      and(
        condition,
        eq(flags.active, true),
        eq(items.id, flags.itemId),
        eq(incidents.id, flags.incidentId),
      ),
    )
    .returning({
      flagId: flags.id,
      serials,
      category,
      manufacturer,
      model,
      type,
      date,
      publicNote,
    });

  const flagIds = published.map(flag => flag.flagId);
  const entries = published.flatMap(({ serials: serialNorms, ...flag }) =>
    serialNorms.map(serialNorm => {
      const [similarityKey, alternateKey] = getSimilarityKeys(serialNorm);
      return {
        ...flag,
        serialNorm,
        similarityKey,
        alternateKey,
        manufacturerNorm: normalizeManufacturer(flag.manufacturer),
      };
    }),
  );
  await tx.db.delete(flagIndex).where(isAnyOf(flagIndex.flagId, flagIds));
  await insertRows(tx.db, flagIndex, entries);
  await reportFormerOwnerFlags(tx, flagIds);
}
