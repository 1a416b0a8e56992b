import { type Column, lt, type SQL } from 'drizzle-orm';

const PAGE_SIZE = 50;

/** One row more than a page, which shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** The condition for rows that are listed by descending `sequenceColumn`. */
export function isAfterCursor(
  sequenceColumn: Column,
  cursor: string | undefined,
): SQL | undefined {
  return cursor === undefined ? undefined : lt(sequenceColumn, Number(cursor));
}

/** Takes the result of a query that was limited to `PAGE_QUERY_LIMIT`. */
export function splitPage<Row extends { sequence: number }>(
  queriedRows: Row[],
): { rows: Omit<Row, 'sequence'>[]; nextCursor: string | null } {
  const pageRows = queriedRows.slice(0, PAGE_SIZE);
  return {
    rows: pageRows.map(({ sequence: _sequence, ...row }) => row),
    nextCursor:
      queriedRows.length > PAGE_SIZE ? String(pageRows.at(-1)?.sequence) : null,
  };
}
