import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, customType } from 'drizzle-orm/pg-core';
import type { Timestamp } from '../time';

/** A `timestamptz` column that is read in the API's own format. */
export const instant = customType<{ data: Timestamp; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

/** For check constraints, which cannot take parameters. `values` are constants. */
export function isOneOf(column: AnyPgColumn, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}

/** Like `inArray`, with one parameter however long `values` is. */
export function isAnyOf(
  column: AnyPgColumn,
  values: readonly string[] | Placeholder,
): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/**
 * `isAnyOf` for a prepared query that gets few values. The subquery hides their
 * count from PostgreSQL, which would otherwise plan every execution again.
 */
export function isInShortList(column: AnyPgColumn, values: Placeholder): SQL {
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${values}::${arrayType})::${arrayType})`;
}
