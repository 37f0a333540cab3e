import { createApiClient } from '@/services/api/apiClient';
import { getInstallationId } from '@/services/api/installationId';
import { openUserDatabase } from '@/services/database/userDatabase';
import type { Services } from '@/services/services';
import { type CollectionSync, createCollectionSync } from './collectionSync';
import { createScanQueue, type ScanQueue } from './scanQueue';
import { createSessionStore } from './sessionStore';
import type { StoreContext } from './storeContext';
import { createStores, type Stores } from './stores';

/** The whole app except its screens. It imports nothing from React Native, so it also runs in Node. */
export interface Application extends StoreContext {
  stores: Stores;
  scanQueue: ScanQueue;
  collectionSync: CollectionSync;
}

/** Reads only what the first screen needs. `loadApplicationData` loads the rest. */
export async function createApplication(services: Services): Promise<Application> {
  const [database, installationId, session] = await Promise.all([
    openUserDatabase(services),
    getInstallationId(services),
    createSessionStore(services.secureStore),
  ]);
  const api = createApiClient({
    backendUrl: services.backendUrl,
    installationId,
    getToken: () => session.getState().token,
    onSessionExpired() {
      const { showToast, showError } = stores.toast.getState();
      showToast('Your sign-in expired. Renew it in Settings.');
      session.getState().expireSession().catch(showError);
    },
    onUnreachable: () => services.network.refreshReachability(),
  });
  const context = { services, database, api, installationId };
  const stores = createStores(context, session);
  await stores.entitlement.getState().loadCachedEntitlement();
  return {
    ...context,
    stores,
    scanQueue: createScanQueue(context, stores),
    collectionSync: createCollectionSync(context, stores),
  };
}
