import { createHmac, hash } from 'node:crypto';

/** For values too random to guess, such as tokens. */
export function hashValue(value: string): string {
  return hash('sha256', value, 'base64url');
}

/** For guessable values, such as codes and addresses: a database dump alone cannot test guesses. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}
