import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

/** Drizzle's own message lists the query's parameters, which are user data. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

// An allowlist, because PostgreSQL puts row values in properties such as `detail`.
function serializeError(error: unknown): object {
  const { name, message, code, stack } = Object(unwrapQueryError(error));
  return { name, message, code, stack };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
