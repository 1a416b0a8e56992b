import { countBy, range } from 'es-toolkit';

/** Starts `count` calls of `action` at once. Each receives its index. */
export function runConcurrently(count, action) {
  return Promise.all(range(count).map(index => action(index)));
}

export function countStatuses(responses) {
  return countBy(responses, response => response.status);
}
