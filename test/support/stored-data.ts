import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** The sorted paths of all files under the server's `FILES_DIR`. */
export async function listStoredFiles({ variables }) {
  const entries = await readdir(variables.FILES_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .sort();
}

/** Every row of every table, the job queue included, as `<table> <JSON>`. */
export async function dumpRows({ runQuery }) {
  const tables = await runQuery(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const selects = tables.map(
    ({ name }) =>
      `select '${name} ' || to_jsonb(stored)::text as line from ${name} stored`,
  );
  const rows = await runQuery(selects.join(' union all '));
  return rows.map(row => row.line);
}

export async function findRowsContaining(server, values) {
  const rows = await dumpRows(server);
  return rows.filter(row => values.some(value => row.includes(value)));
}
