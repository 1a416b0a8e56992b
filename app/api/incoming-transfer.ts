import type { PublicFlag } from '@kitwarden/contract/flags';
import { transferRoutes } from '@kitwarden/contract/routes/transfers';
import type { TransferPreview } from '@kitwarden/contract/transfers';
import { uniqBy } from 'es-toolkit';
import type { ApiClient } from './api-client';
import { checkSerial } from './check-serial';

export interface IncomingTransfer extends TransferPreview {
  code: string;
  /** Reports of the item's serials, and of similar ones. */
  flags: PublicFlag[];
  /** False if any check failed, as it does past the hourly limit. */
  areAllSerialsChecked: boolean;
}

export async function loadIncomingTransfer(
  api: ApiClient,
  code: string,
): Promise<IncomingTransfer> {
  const preview = await api.callRoute(transferRoutes.previewTransfer, {
    body: { code },
  });
  const { serials, manufacturer } = preview.item;
  const checks = await Promise.allSettled(
    serials.map(serial => checkSerial(api, serial, manufacturer)),
  );
  const results = checks.flatMap(check =>
    check.status === 'fulfilled' ? check.value : [],
  );
  const flags = [
    ...results.flatMap(result => result.matches),
    ...results.flatMap(result => result.similar),
  ];
  return {
    ...preview,
    code,
    flags: uniqBy(flags, flag => flag.flagId),
    areAllSerialsChecked: results.length === serials.length,
  };
}
