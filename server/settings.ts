import { z } from 'zod';

const MIN_SECRET_LENGTH = 16;

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  MODERATOR_EMAIL: z.string().includes('@'),
  HASH_SECRET: z.string().min(MIN_SECRET_LENGTH),
  FILES_DIR: z.string().min(1),
  PORT: z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(65535)),
  /** The interface to listen on. Without it, all interfaces. */
  HOST: z.string().optional(),
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names every missing or invalid variable. */
export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) {
    return result.data;
  }
  const descriptions = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return environment[name]
      ? `${name} is invalid: ${issue.message}.`
      : `${name} is not set.`;
  });
  throw new Error(descriptions.join(' '));
}
