import type { IdentityProvider } from '@lapidex/domain';

export const PROVIDER_NAMES: Record<IdentityProvider, string> = { apple: 'Apple', google: 'Google' };
