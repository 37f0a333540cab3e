import { INSTALLATION_ID_HEADER } from '@lapidex/domain';
import type { Request } from 'express';
import type { SessionRecord } from '../models/session.model.ts';
import { verifySession, type SignInContext } from '../services/session.service.ts';
import { createInvalidSessionError } from '../utils/apiError.ts';
import { readBearerToken, readUuidHeader } from './headers.ts';

export interface Caller {
  installationId: string;
  /** Null for a guest. */
  userId: string | null;
}

export async function requireSession(request: Request): Promise<SessionRecord> {
  const token = readBearerToken(request);
  if (!token) throw createInvalidSessionError();
  return verifySession(request.dependencies, token);
}

/** A request without `Authorization` is a guest's. An invalid token is refused, never treated as a guest's. */
export async function identifyCaller(request: Request): Promise<Caller> {
  const installationId = readUuidHeader(request, INSTALLATION_ID_HEADER);
  if (!request.get('Authorization')) return { installationId, userId: null };
  const { userId } = await requireSession(request);
  return { installationId, userId };
}

export function readSignInContext(request: Request): SignInContext {
  return {
    installationId: request.get(INSTALLATION_ID_HEADER)
      ? readUuidHeader(request, INSTALLATION_ID_HEADER)
      : null,
    previousToken: readBearerToken(request),
  };
}
