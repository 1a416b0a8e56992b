import type { ServerContext } from './context';
import { connectDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { openFileStore } from './files/file-store';
import { createLiveServer } from './live/live-server';
import { createSmtpMailer } from './mail/mailer';

/** Connects to what `settings` names, and migrates the database. */
export async function openContext(
  base: Pick<ServerContext, 'settings' | 'clock' | 'logger'>,
): Promise<ServerContext> {
  const { settings, logger } = base;
  const fileStore = await openFileStore(settings.FILES_DIR);
  const db = connectDatabase(settings.DATABASE_URL, logger);
  await migrateDatabase(db, logger);
  return {
    ...base,
    db,
    fileStore,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    live: await createLiveServer(db, settings.DATABASE_URL, logger),
  };
}

export async function closeContext(context: ServerContext): Promise<void> {
  await context.live.close();
  await context.db.$client.end();
}
