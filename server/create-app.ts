import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerContext } from './context';
import { endpoints } from './endpoints';
import { ApiError } from './http/api-error';
import { createErrorHandler } from './http/error-handler';
import { createRequestLogger } from './http/request-logger';

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.settings.PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // Every response is private, and a cached check could hide a new flag.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  for (const { route, handleRequest } of endpoints) {
    app[route.method](route.path, (request, response) =>
      handleRequest(context, request, response),
    );
  }
  app.use(() => {
    throw new ApiError('notFound');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
