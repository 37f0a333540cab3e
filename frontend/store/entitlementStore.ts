import {
  createFreeEntitlement,
  type Entitlement,
  entitlementSchema,
  getEffectiveTier,
  type QuotaUsage,
  type Tier,
} from '@lapidex/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readSetting, writeSetting } from '@/services/database/settingsRepository';
import { selectUserId, type SessionStore } from './sessionStore';
import type { StoreContext } from './storeContext';

interface EntitlementState {
  /** The last value that the backend reported for the current user. */
  entitlement: Entitlement;
  /** The tier that applies now, which is `free` after `entitlement.expiresAt`. */
  tier: Tier;
  loadCachedEntitlement: () => Promise<void>;
  refreshEntitlement: () => Promise<void>;
  recordQuotaUsage: (usage: QuotaUsage) => Promise<void>;
}
export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore(
  { services, database, api }: StoreContext,
  session: SessionStore,
): EntitlementStore {
  function getSettingKey(): string {
    return `entitlement:${selectUserId(session.getState()) ?? 'guest'}`;
  }

  return createStore<EntitlementState>((set, get) => {
    function applyEntitlement(entitlement: Entitlement): void {
      set({ entitlement, tier: getEffectiveTier(entitlement, services.getCurrentTime()) });
    }

    async function saveEntitlement(entitlement: Entitlement): Promise<void> {
      applyEntitlement(entitlement);
      await writeSetting(database, getSettingKey(), entitlement);
    }

    return {
      entitlement: createFreeEntitlement(services.getCurrentTime()),
      tier: 'free',

      async loadCachedEntitlement() {
        const cachedEntitlement = await readSetting(database, getSettingKey(), entitlementSchema);
        applyEntitlement(cachedEntitlement ?? createFreeEntitlement(services.getCurrentTime()));
      },

      async refreshEntitlement() {
        applyEntitlement(get().entitlement);
        const settingKey = getSettingKey();
        const response = await api.get('/entitlement');
        if (settingKey === getSettingKey()) await saveEntitlement(entitlementSchema.parse(response.data));
      },

      async recordQuotaUsage(usage) {
        const { entitlement } = get();
        // The responses of concurrent scans can arrive out of order.
        const isStale =
          usage.monthStart === entitlement.monthStart &&
          usage.scansUsedThisMonth < entitlement.scansUsedThisMonth;
        if (!isStale) await saveEntitlement({ ...entitlement, ...usage });
      },
    };
  });
}
