import { users } from '../../server/accounts/tables';
import { hashWithSecret } from '../../server/auth/hashing';
import { createSession } from '../../server/auth/sessions';
import { createTestClient, generateEmail } from './test-client';

/** Like `createUser`, without the SMTP exchange that would dominate a test's time. */
export async function seedUser({ url, context }, alias = 'Grey Card') {
  const { db, settings } = context;
  const email = generateEmail();
  const createdAt = new Date().toISOString();
  const emailHash = hashWithSecret(settings.HASH_SECRET, email);
  const [{ id }] = await db
    .insert(users)
    .values({ email, emailHash, alias, language: 'en', createdAt })
    .returning();
  const token = await createSession(db, id, createdAt);
  return { ...createTestClient(url, token), id, email, alias };
}
