import { afterEach, expect, test, vi } from 'vitest';
import createConfig from './app.config';

afterEach(() => vi.unstubAllEnvs());

test.each([undefined, '', 'http://api.example.com'])(
  'fails the build when BACKEND_URL is %j',
  (backendUrl) => {
    vi.stubEnv('BACKEND_URL', backendUrl);

    expect(() => createConfig({ config: {} })).toThrow('BACKEND_URL must be');
  },
);

test('removes spaces and a trailing slash from BACKEND_URL', () => {
  vi.stubEnv('BACKEND_URL', ' https://api.example.com/ ');

  expect(createConfig({ config: {} }).extra.backendUrl).toBe('https://api.example.com');
});
