/** Google requires the application id as the URL scheme, which app.json registers. */
export const GOOGLE_REDIRECT_URI = 'app.lapidex:/oauthredirect';

/** Matches `GOOGLE_REDIRECT_URI` and the backend's return URL for Apple, `lapidex://oauthredirect`. */
const OAUTH_REDIRECT_PATTERN = /^[\w.-]+:\/{1,2}oauthredirect(?:[/?#]|$)/;

export function isOAuthRedirect(url: string): boolean {
  return OAUTH_REDIRECT_PATTERN.test(url);
}
