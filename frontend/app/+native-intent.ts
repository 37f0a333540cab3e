import { isOAuthRedirect } from '@/services/account/oauthRedirect';

/**
 * Android delivers an OAuth redirect to the router as well as to the sign-in request that waits for it.
 * Returning null keeps the current screen. A redirect that launches the app has no request left to complete.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isOAuthRedirect(path)) return path;
  return initial ? '/' : null;
}
