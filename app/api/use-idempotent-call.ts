import { useRef } from 'react';
import { v4 as generateId } from 'uuid';
import type { ApiClient } from './api-client';
import { useApi } from './api-context';

/**
 * Like `callRoute`. When the user repeats a failed call, its Idempotency-Key is
 * reused, so a request whose response was lost is not applied twice.
 */
export function useIdempotentCall(): ApiClient['callRoute'] {
  const api = useApi();
  const unconfirmedCall = useRef<{
    signature: string;
    idempotencyKey: string;
  } | null>(null);

  return async (route, input) => {
    const signature = JSON.stringify([route.method, route.path, input]);
    if (unconfirmedCall.current?.signature !== signature) {
      unconfirmedCall.current = { signature, idempotencyKey: generateId() };
    }
    const { idempotencyKey } = unconfirmedCall.current;
    const output = await api.callRoute(route, input, { idempotencyKey });
    unconfirmedCall.current = null;
    return output;
  };
}
