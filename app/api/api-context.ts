import { createContext, use } from 'react';
import type { ApiClient } from './api-client';

export const ApiContext = createContext<ApiClient | null>(null);

/** The signed-in account's client, or the anonymous one on the Sign-in screen. */
export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) {
    throw new Error('useApi was called outside ApiContext');
  }
  return api;
}
