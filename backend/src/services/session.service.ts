import { randomBytes } from 'node:crypto';
import type { SessionResponse, User } from '@lapidex/domain';
import { millisecondsInDay } from 'date-fns/constants';
import type { Dependencies } from '../dependencies.ts';
import type { SessionRecord } from '../models/session.model.ts';
import { createInvalidSessionError } from '../utils/apiError.ts';
import { computeSha256 } from '../utils/sha256.ts';
import { claimGuestSubscriptions } from './subscription.service.ts';

/** A session expires when it has not been used for this long. */
export const SESSION_IDLE_DAYS = 90;
const RENEWAL_INTERVAL_DAYS = 1;
const TOKEN_BYTES = 32;

/** Issues a token for `user`, and assigns to them what `installationId` bought as a guest. */
export async function startSession(
  dependencies: Dependencies,
  { id, email, provider }: User,
  installationId: string | null,
): Promise<SessionResponse> {
  if (installationId) await claimGuestSubscriptions(dependencies, installationId, id);
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await dependencies.database.models.sessions.insertSession({
    tokenHash: computeSha256(token),
    userId: id,
    renewedAt: dependencies.getCurrentTime(),
  });
  return { token, user: { id, email, provider } };
}

export async function verifySession(
  { database, getCurrentTime }: Dependencies,
  token: string,
): Promise<SessionRecord> {
  const session = await database.models.sessions.findSession(computeSha256(token));
  if (!session) throw createInvalidSessionError();

  const now = getCurrentTime();
  const idleDays = (now.getTime() - session.renewedAt.getTime()) / millisecondsInDay;
  if (idleDays >= SESSION_IDLE_DAYS) throw createInvalidSessionError();
  if (idleDays >= RENEWAL_INTERVAL_DAYS) await database.models.sessions.renewSession(session.tokenHash, now);
  return session;
}

export function endSession({ database }: Dependencies, session: SessionRecord): Promise<void> {
  return database.models.sessions.deleteSession(session.tokenHash);
}
