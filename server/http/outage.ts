import { DatabaseError } from 'pg';
import { unwrapQueryError } from '../logger';
import { MailError } from '../mail/mailer';

// SQLSTATE classes: connection, transaction rollback, resources, object state,
// operator intervention and system error. 25006 is a write to a standby.
const TRANSIENT_SQLSTATE = /^(?:08|40|53|55|57|58|25006)/;
// pg gives these errors neither a class nor a code.
const LOST_CONNECTION_MESSAGE =
  /^Connection terminated|not queryable$|when trying to connect$/;

/** True when the database, mail server or disk failed, so a retry may succeed. */
export function isOutage(thrown: unknown): boolean {
  const error = unwrapQueryError(thrown);
  if (error instanceof DatabaseError) {
    return TRANSIENT_SQLSTATE.test(error.code ?? '');
  }
  if (error instanceof AggregateError) {
    return error.errors.some(isOutage);
  }
  return (
    error instanceof MailError ||
    (error instanceof Error &&
      ('syscall' in error || LOST_CONNECTION_MESSAGE.test(error.message)))
  );
}
