import type { Services } from '../services';

const INSTALLATION_ID_KEY = 'installationId';

/** Returns this installation's id, which the first launch creates. */
export async function getInstallationId({ secureStore, createUuid }: Services): Promise<string> {
  const storedId = await secureStore.getItem(INSTALLATION_ID_KEY);
  if (storedId) return storedId;
  const installationId = createUuid();
  await secureStore.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
