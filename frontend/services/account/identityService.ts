import type { IdentityProviderConfig, PlatformSignInRequest } from '@lapidex/domain';

/** Sign-in with Apple or Google. */
export interface IdentityService {
  /** Returns false when `config` has no client id for this platform. */
  isProviderSupported(config: IdentityProviderConfig): boolean;
  /** Shows the provider's sign-in page. Resolves to null when the user cancels. */
  requestIdentity(config: IdentityProviderConfig): Promise<PlatformSignInRequest | null>;
}
