import { setImmediate } from 'node:timers/promises';

/**
 * Look-ups from one turn of the event loop share one call of `findRows`. Nothing
 * is cached: every query starts after the look-ups that it answers.
 */
export function batchLookups<Row>(
  findRows: (keys: string[]) => Promise<Map<string, Row>>,
): (key: string) => Promise<Row | null> {
  const queuedKeys: string[] = [];
  let nextResult: Promise<Map<string, Row>> | null = null;

  async function runBatch(): Promise<Map<string, Row>> {
    await setImmediate();
    nextResult = null;
    return findRows(queuedKeys.splice(0));
  }

  return async key => {
    queuedKeys.push(key);
    nextResult ??= runBatch();
    return (await nextResult).get(key) ?? null;
  };
}
