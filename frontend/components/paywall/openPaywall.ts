import { router } from 'expo-router';

/** What the user tried to do. `upgrade` is a visit that no limit caused. */
export type PaywallReason = 'quota' | 'angle' | 'profile' | 'upgrade';

export function openPaywall(reason: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}
