import type { NextFunction, Request, Response } from 'express';

/** Responses hold personal data by default. The catalog endpoints replace this header. */
export function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store');
  next();
}
