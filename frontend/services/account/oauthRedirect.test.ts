import { expect, test } from 'vitest';
import appConfig from '../../app.json';
import { redirectSystemPath } from '../../app/+native-intent';
import { GOOGLE_REDIRECT_URI } from './oauthRedirect';

test.each([`${GOOGLE_REDIRECT_URI}?state=a&code=b`, 'lapidex://oauthredirect?state=a&id_token=b'])(
  'does not navigate for the redirect %s',
  (path) => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  },
);

test('opens Home when a redirect launches the app', () => {
  expect(redirectSystemPath({ path: `${GOOGLE_REDIRECT_URI}?code=b`, initial: true })).toBe('/');
});

test.each(['lapidex://stone/quartz', 'lapidex://catalog?query=oauthredirect'])(
  'keeps the link %s',
  (path) => {
    expect(redirectSystemPath({ path, initial: false })).toBe(path);
  },
);

test("registers the scheme of Google's redirect URI", () => {
  expect(appConfig.expo.scheme).toContain(GOOGLE_REDIRECT_URI.split(':')[0]);
});
