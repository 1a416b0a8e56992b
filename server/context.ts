import type { Logger } from 'pino';
import type { UserRow } from './accounts/tables';
import type { Database } from './db/connection';
import type { FileStore } from './files/file-store';
import type { LiveServer } from './live/live-server';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { Clock } from './time';

/** Everything that routes and jobs depend on. */
export interface ServerContext {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  db: Database;
  mailer: Mailer;
  fileStore: FileStore;
  live: LiveServer;
}

export interface AnonymousContext extends ServerContext {
  clientAddress: string;
}

export interface UserContext extends ServerContext {
  user: UserRow;
  sessionId: string;
  /** A digest of the request's method, path and Idempotency-Key header. */
  idempotencyKey: string | null;
}
