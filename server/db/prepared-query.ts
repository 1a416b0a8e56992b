import type { Queryable } from './connection';

/** Building a query costs Drizzle more than running it, so hot paths build once. */
export function cachePreparedQuery<Query>(
  prepareQuery: (db: Queryable) => Query,
): (db: Queryable) => Query {
  const queries = new WeakMap<Queryable, Query>();
  return db => {
    let query = queries.get(db);
    if (query === undefined) {
      query = prepareQuery(db);
      queries.set(db, query);
    }
    return query;
  };
}
