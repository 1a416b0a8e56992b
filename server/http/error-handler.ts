import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from './api-error';
import { isOutage } from './outage';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // The router throws this for a path with a broken percent-escape.
  if (error instanceof URIError) {
    return new ApiError('malformedRequest');
  }
  return new ApiError(isOutage(error) ? 'unavailable' : 'internalError');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return function handleError(error: unknown, _request, response, _next) {
    if (response.headersSent || response.destroyed) {
      logger.warn({ error }, 'response aborted');
      response.destroy();
      return;
    }
    const { status, body } = toApiError(error);
    if (status >= 500) {
      logger.error({ error }, 'request failed');
    }
    response.status(status).json(body);
  };
}
