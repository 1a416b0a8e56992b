import { pickChangedFields } from '@kitwarden/contract/changed-fields';
import { pickBy } from 'es-toolkit';

const MONEY_FIELD_NAMES = ['price', 'cost', 'currency'];

/**
 * The fields that an edit sends. An amount and its currency go together, or the
 * edits of two devices could merge into a value that nobody typed.
 */
export function pickEditedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changes = pickChangedFields<Fields>(original, edited);
  const isMoneyChanged = MONEY_FIELD_NAMES.some(name => name in changes);
  return pickBy(
    edited,
    (_value, name) =>
      name in changes ||
      (isMoneyChanged && MONEY_FIELD_NAMES.includes(String(name))),
  );
}
