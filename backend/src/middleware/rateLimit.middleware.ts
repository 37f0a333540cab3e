import type { RequestHandler } from 'express';
import type { RateLimitName } from '../config/limits.ts';
import { getClientAddress } from '../requests/clientAddress.ts';
import { consumeRateLimit } from '../services/rateLimit.service.ts';

export function limitByAddress(limitName: RateLimitName): RequestHandler {
  return async (request, _response, next) => {
    await consumeRateLimit(request.dependencies, limitName, getClientAddress(request));
    next();
  };
}
