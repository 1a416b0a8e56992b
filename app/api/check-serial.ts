import { type CheckResult, checkResultSchema } from '@kitwarden/contract/flags';
import { flagRoutes } from '@kitwarden/contract/routes/flags';
import type { ApiClient } from './api-client';

/** Never cached or retried: each call is one counted check with a current answer. */
export async function checkSerial(
  api: ApiClient,
  serial: string,
  manufacturer: string,
): Promise<CheckResult> {
  const query = { serialNorm: serial, manufacturerNorm: manufacturer };
  // Parsed, so that no malformed response can be displayed as "Not flagged".
  return checkResultSchema.parse(
    await api.callRoute(flagRoutes.checkSerial, { query }),
  );
}
