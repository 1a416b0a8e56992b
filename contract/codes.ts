import { customAlphabet } from 'nanoid';
import { TRANSFER_CODE_LENGTH } from './limits';

// Without either half of a look-alike pair (O and 0, I, L and 1, S and 5,
// B and 8, Z and 2), and without Q and U, which engrave like O and V.
const generateCode = customAlphabet('34679ACDEFGHJKMNPRTVWXY');

const OWN_NUMBER_PREFIX = 'KW';
const OWN_NUMBER_RANDOM_LENGTH = 8;

/** A serial for gear that has none, to be written or engraved on it. */
export function generateOwnNumber(): string {
  return OWN_NUMBER_PREFIX + generateCode(OWN_NUMBER_RANDOM_LENGTH);
}

export function generateTransferCode(): string {
  return generateCode(TRANSFER_CODE_LENGTH);
}
