import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import {
  IDEMPOTENCY_KEY_HEADER,
  type Route,
  type RouteOutput,
} from '@kitwarden/contract/route';
import type { Request, Response } from 'express';
import { hashValue } from '../auth/hashing';
import { findSession } from '../auth/sessions';
import type { AnonymousContext, ServerContext, UserContext } from '../context';
import { ApiError } from './api-error';
import { getClientAddress } from './client-address';
import { type HandlerInput, readInput, removeUpload } from './request-input';

export interface FileResponse {
  stream: Readable;
  mime: string;
  /** ASCII chosen by the server, never the user's text. */
  fileName: string;
  sizeBytes?: number;
}

type HandlerOutput<R extends Route> = R extends { responseMime: string }
  ? FileResponse
  : RouteOutput<R>;

type Handler<R extends Route, Context> = (
  context: Context,
  input: HandlerInput<R>,
) => Promise<HandlerOutput<R>>;

export interface Endpoint {
  route: Route;
  handleRequest(
    context: ServerContext,
    request: Request,
    response: Response,
  ): Promise<void>;
}

/** Authenticates, validates the request against `route`, then calls `handler`. */
export function createEndpoint<R extends Route & { isPublic?: never }>(
  route: R,
  handler: Handler<R, UserContext>,
): Endpoint {
  return buildEndpoint(route, handler, authenticateRequest);
}

export function createPublicEndpoint<R extends Route & { isPublic: true }>(
  route: R,
  handler: Handler<R, AnonymousContext>,
): Endpoint {
  return buildEndpoint(route, handler, async (context, request) => ({
    ...context,
    clientAddress: getClientAddress(request),
  }));
}

function buildEndpoint<R extends Route, Context>(
  route: R,
  handler: Handler<R, Context>,
  createContext: (context: ServerContext, request: Request) => Promise<Context>,
): Endpoint {
  return {
    route,
    async handleRequest(serverContext, request, response) {
      const context = await createContext(serverContext, request);
      let output: HandlerOutput<R>;
      try {
        const input = await readInput(
          route,
          request,
          response,
          serverContext.fileStore,
        );
        output = await handler(context, input);
      } finally {
        await removeUpload(request);
      }
      await sendOutput(route, response, output);
    },
  };
}

async function authenticateRequest(
  context: ServerContext,
  request: Request,
): Promise<UserContext> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await findSession(context.db, token));
  if (!session) {
    throw new ApiError('unauthorized');
  }
  const key = request.get(IDEMPOTENCY_KEY_HEADER);
  const idempotencyKey = key
    ? hashValue(`${request.method} ${request.path} ${key}`)
    : null;
  return { idempotencyKey, ...session, ...context };
}

async function sendOutput(
  route: Route,
  response: Response,
  output: unknown,
): Promise<void> {
  if (route.responseMime) {
    const file = output as FileResponse;
    response.attachment(file.fileName).type(file.mime);
    if (file.sizeBytes !== undefined) {
      response.setHeader('Content-Length', file.sizeBytes);
    }
    await pipeline(file.stream, response);
  } else if (route.response) {
    response.json(output);
  } else {
    response.status(204).end();
  }
}
