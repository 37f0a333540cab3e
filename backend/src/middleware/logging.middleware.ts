import type { Request, RequestHandler } from 'express';
import morgan from 'morgan';
import type { Logger } from '../utils/logger.ts';

/** Logs one line per request. It omits the query, the headers and the body, which can hold credentials. */
export function logRequests(logger: Logger): RequestHandler {
  return morgan<Request>(
    (tokens, request, response) => {
      const status = tokens.status(request, response) ?? 'aborted';
      const duration = tokens['response-time'](request, response) ?? '-';
      return `${request.method} ${request.originalUrl.split('?')[0]} ${status} ${duration} ms`;
    },
    { stream: { write: (line) => logger.info(line.trimEnd()) } },
  );
}
