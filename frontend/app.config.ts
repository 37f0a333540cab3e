import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the backend's address to app.json. Both platforms block plain HTTP in a release build. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const backendUrl = process.env.BACKEND_URL?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https:\/\/\S+$/.test(backendUrl)) {
    throw new Error(`BACKEND_URL must be the backend's https:// address; received "${backendUrl}".`);
  }
  return { ...config, extra: { ...config.extra, backendUrl } };
}
