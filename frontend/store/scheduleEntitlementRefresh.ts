import { millisecondsInDay } from 'date-fns/constants';
import type { Services, Unsubscribe } from '@/services/services';
import {
  type EntitlementState,
  type EntitlementStore,
  selectHasUnverifiedPurchase,
} from './entitlementStore';

export const VERIFICATION_RETRY_DELAY_MS = 30_000;

/** Returns the time until the next refresh, or null when none is due. */
function getRefreshDelayMs(state: EntitlementState, now: Date): number | null {
  if (selectHasUnverifiedPurchase(state)) return VERIFICATION_RETRY_DELAY_MS;
  const { expiresAt } = state.entitlement;
  if (state.tier === 'free' || expiresAt === null) return null;
  // setTimeout overflows on a delay of 25 days or more.
  return Math.min(Date.parse(expiresAt) - now.getTime(), millisecondsInDay);
}

/** Refreshes `store` while the app stays open: at `expiresAt`, and periodically for an unverified purchase. */
export function scheduleEntitlementRefresh(store: EntitlementStore, services: Services): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(state: EntitlementState): void {
    clearTimeout(timeoutId);
    const delayMs = getRefreshDelayMs(state, services.getCurrentTime());
    if (delayMs === null) return;
    // A refresh that fails still updates `tier`, which restarts this timer.
    timeoutId = setTimeout(() => state.refreshEntitlement().catch(() => {}), delayMs);
  }

  restartTimer(store.getState());
  const unsubscribe = store.subscribe(restartTimer);
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}
