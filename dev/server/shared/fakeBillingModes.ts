/** The key in the app's secure store. In a browser that is `localStorage`, where end-to-end tests set it. */
export const FAKE_BILLING_MODE_KEY = 'fakeBilling.mode';

/** How the fake store answers. `unavailable` has no offers, and `unreachable` fails to load them. */
export const FAKE_BILLING_MODES = [
  'succeed',
  'cancel',
  'fail',
  'pending',
  'unavailable',
  'unreachable',
] as const;
export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];
