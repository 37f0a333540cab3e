import { type CatalogStore, createCatalogStore } from './catalogStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createNetworkStore, type NetworkStore } from './networkStore';
import type { SessionStore } from './sessionStore';
import type { StoreContext } from './storeContext';
import { createToastStore, type ToastStore } from './toastStore';

export interface Stores {
  session: SessionStore;
  network: NetworkStore;
  toast: ToastStore;
  catalog: CatalogStore;
  entitlement: EntitlementStore;
  history: HistoryStore;
}

export function createStores(context: StoreContext, session: SessionStore): Stores {
  return {
    session,
    network: createNetworkStore(),
    toast: createToastStore(),
    catalog: createCatalogStore(context),
    entitlement: createEntitlementStore(context, session),
    history: createHistoryStore(context),
  };
}
