import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { SignJWT } from 'jose';
import { z } from 'zod';

export const GOOGLE_TIMEOUT_MS = 5000;
const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const JWT_BEARER_GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const EXPIRY_MARGIN_MS = millisecondsInMinute;

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** The error omits the parser's message, which can quote the private key. */
export function readServiceAccount(filePath: string): ServiceAccount {
  const text = readFileSync(filePath, 'utf8');
  try {
    return serviceAccountSchema.parse(JSON.parse(text));
  } catch {
    throw new Error(`${filePath} is not a JSON key with client_email, private_key and token_uri.`);
  }
}

/** The returned function gets an OAuth access token for the Google Play Developer API, cached until it expires. */
export function createAccessTokenProvider(account: ServiceAccount): () => Promise<string> {
  const privateKey = createPrivateKey(account.private_key);
  let cachedToken = { value: '', expiresAt: 0 };

  return async () => {
    if (Date.now() < cachedToken.expiresAt - EXPIRY_MARGIN_MS) return cachedToken.value;

    const assertion = await new SignJWT({ scope: PUBLISHER_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(privateKey);
    const response = await fetch(account.token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: JWT_BEARER_GRANT, assertion }),
      signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Google's token endpoint returned status ${response.status}.`);

    const token = tokenResponseSchema.parse(await response.json());
    cachedToken = {
      value: token.access_token,
      expiresAt: Date.now() + token.expires_in * millisecondsInSecond,
    };
    return cachedToken.value;
  };
}
