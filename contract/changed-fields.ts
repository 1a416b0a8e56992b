import { isEqual, pickBy } from 'es-toolkit';

/** The entries of `edited` that are set and differ from `current`. */
export function pickChangedFields<Fields extends object>(
  current: NoInfer<Fields>,
  edited: Partial<Fields>,
): Partial<Fields> {
  return pickBy(
    edited,
    (value, name) =>
      value !== undefined && !isEqual(value, current[name as keyof Fields]),
  );
}
