import type { CheckResult } from '@kitwarden/contract/flags';
import { getSimilarityKeys } from '@kitwarden/contract/serials';
import { desc, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import { omit, partition } from 'es-toolkit';
import { assertNotSuspended } from '../accounts/profile';
import type { UserContext } from '../context';
import { cachePreparedQuery } from '../db/prepared-query';
import {
  assertHitAdmitted,
  buildHitSubquery,
  getHitValues,
} from '../rate-limits/rate-limiter';
import { recordFlagChecks } from './flag-activity';
import { flagIndex } from './tables';

const MAX_RESULTS = 200;

// Equal serials share a similarity key too, so one look-up finds both kinds.
// They sort first, so the limit can never turn "Flagged" into "Not flagged".
const getCheckQuery = cachePreparedQuery(db => {
  const hit = buildHitSubquery(db);
  const keys = [
    sql.placeholder('similarityKey'),
    sql.placeholder('alternateKey'),
  ];
  return db
    .with(hit)
    .select({
      entry: omit(getTableColumns(flagIndex), [
        'similarityKey',
        'alternateKey',
      ]),
    })
    .from(hit)
    .leftJoin(
      flagIndex,
      or(
        inArray(flagIndex.similarityKey, keys),
        inArray(flagIndex.alternateKey, keys),
      ),
    )
    .orderBy(
      desc(eq(flagIndex.serialNorm, sql.placeholder('serialNorm'))),
      desc(
        sql`${flagIndex.manufacturerNorm} = nullif(${sql.placeholder('manufacturerNorm')}, '') is true`,
      ),
      desc(flagIndex.date),
    )
    .limit(MAX_RESULTS)
    .prepare('check_serial');
});

/** Both values of `query` are already normalised. */
export async function checkSerial(
  context: UserContext,
  query: { serialNorm: string; manufacturerNorm: string },
): Promise<CheckResult> {
  const { db, clock, user } = context;
  assertNotSuspended(user);
  const [similarityKey, alternateKey = null] = getSimilarityKeys(
    query.serialNorm,
  );
  const rows = await getCheckQuery(db).execute({
    similarityKey,
    alternateKey,
    ...getHitValues('checks', user.id, clock.getNow()),
    ...query,
  });
  assertHitAdmitted('checks', rows);

  const entries = rows.flatMap(row => row.entry ?? []);
  const publicFlags = entries.map(({ manufacturerNorm, ...entry }) => ({
    ...entry,
    manufacturerDiffers:
      manufacturerNorm !== '' &&
      query.manufacturerNorm !== '' &&
      manufacturerNorm !== query.manufacturerNorm,
  }));
  const [matches, similar] = partition(
    publicFlags,
    flag => flag.serialNorm === query.serialNorm,
  );
  if (matches.length > 0) {
    await recordFlagChecks(
      context,
      matches.map(match => match.flagId),
    );
  }
  return { flagged: matches.length > 0, matches, similar };
}
