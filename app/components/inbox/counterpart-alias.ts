import type { Thread } from '@kitwarden/contract/threads';
import { i18n } from '../../i18n/i18n';

export function getCounterpartAlias({
  role,
  ownerAlias,
  checkerAlias,
}: Thread): string {
  return (
    (role === 'owner' ? checkerAlias : ownerAlias) ??
    i18n.t('common.deletedUser')
  );
}
