import { uuidSchema } from '@lapidex/domain';
import type { Request } from 'express';
import { ApiError } from '../utils/apiError.ts';

export function readUuidHeader(request: Request, headerName: string): string {
  const uuid = uuidSchema.safeParse(request.get(headerName)).data;
  if (!uuid) {
    throw new ApiError('invalid_request', `The ${headerName} header must be a UUID.`, { field: headerName });
  }
  return uuid;
}

export function readBearerToken(request: Request): string | null {
  return request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1] ?? null;
}
