import type { z } from 'zod';

/** Repeating a write with the same value in this header applies it once. */
export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

/**
 * One endpoint. The server validates requests against it, the app's client
 * takes its types from it, and the OpenAPI document is generated from it.
 */
export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** With `:name` segments, one for each key of `params`. */
  path: string;
  summary: string;
  /** Routes require a bearer token unless they opt out here. */
  isPublic?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON body or, with `isMultipart`, the parts that precede `file`. */
  body?: z.ZodType;
  isMultipart?: true;
  /** The JSON response. Without this and `responseMime`, the status is 204. */
  response?: z.ZodType;
  /** Set when the response is a file. */
  responseMime?: string;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type RouteInput<R extends Route> = {
  [Part in keyof R & RequestPart]: z.input<R[Part]>;
};

/** What the server's handler receives after validation. */
export type ParsedRouteInput<R extends Route> = {
  [Part in keyof R & RequestPart]: z.output<R[Part]>;
};

export type RouteOutput<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : void;

export function buildPath(
  route: Route,
  params: Record<string, string> = {},
): string {
  return route.path.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = params[name];
    if (value === undefined) {
      throw new Error(`Missing path parameter "${name}" for ${route.path}`);
    }
    return encodeURIComponent(value);
  });
}
