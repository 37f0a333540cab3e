import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../utils/apiError.ts';
import { createInvalidIdentityError, type IdentityVerifier } from './identityVerifier.ts';

const CLOCK_TOLERANCE_SECONDS = 30;

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().optional(),
});

interface OpenIdProvider {
  keySetUrl: string;
  issuers: string[];
  audiences: string[];
}

/** Distinguishes a failed download of the key set (503) from a token that names no known key (401). */
function createKeyResolver(keySetUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(keySetUrl));
  return async (header, token) => {
    try {
      return await resolveKey(header, token);
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys) {
        throw createInvalidIdentityError();
      }
      throw new ApiError('service_unavailable', "The identity provider's key set is unavailable.", { cause });
    }
  };
}

/** The returned function checks a token's signature, issuer, audience, expiry and nonce. */
export function createTokenVerifier({
  keySetUrl,
  issuers,
  audiences,
}: OpenIdProvider): IdentityVerifier['verifyToken'] {
  const resolveKey = createKeyResolver(keySetUrl);
  const options = {
    algorithms: ['RS256'],
    issuer: issuers,
    audience: audiences,
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  };

  return async (identityToken, expectedNonce) => {
    const { payload } = await jwtVerify(identityToken, resolveKey, options).catch((error: unknown) => {
      throw error instanceof ApiError ? error : createInvalidIdentityError();
    });
    const claims = claimsSchema.safeParse(payload).data;
    if (claims?.nonce !== expectedNonce) throw createInvalidIdentityError();
    return { subject: claims.sub, email: claims.email?.toLowerCase() ?? null };
  };
}
