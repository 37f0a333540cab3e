import { useCallback, useEffect } from 'react';
import { useApplication, useAppStore } from '@/hooks/useApplication';

/** Loads the offers and the entitlement on mount and on reconnect. Returns a function that does it again. */
export function usePaywallRefresh(): () => Promise<void> {
  const { services, stores } = useApplication();
  const isOnline = useAppStore('network', (state) => state.isOnline);

  const refreshPaywall = useCallback(async () => {
    services.network.refreshReachability();
    await Promise.allSettled([
      stores.billing.getState().loadOffers(),
      stores.entitlement.getState().refreshEntitlement(),
    ]);
  }, [services, stores]);

  useEffect(() => {
    if (isOnline) void refreshPaywall();
  }, [isOnline, refreshPaywall]);

  return refreshPaywall;
}
