import express, { type Express, type RequestHandler } from 'express';
import helmet, { type HelmetOptions } from 'helmet';
import type { ServerContext } from './context';
import { endpoints } from './endpoints';
import { ApiError } from './http/api-error';
import { createErrorHandler } from './http/error-handler';
import { createRequestLogger } from './http/request-logger';

/** The API serves no pages, so it omits the headers that protect only those. */
const HELMET_OPTIONS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

/** Every response is private, and a cached check could hide a new flag. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

function rejectUnknownRoute(): never {
  throw new ApiError('notFound');
}

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.settings.PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet(HELMET_OPTIONS));
  app.use(disableCaching);
  for (const { route, handleRequest } of endpoints) {
    app[route.method](route.path, (request, response) =>
      handleRequest(context, request, response),
    );
  }
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
