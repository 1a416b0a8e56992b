import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export function createRequestLogger(logger: Logger): RequestHandler {
  return function logRequest(request, response, next) {
    const startTime = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          // The pattern and not the URL, which can hold a serial.
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'request',
      );
    });
    next();
  };
}
