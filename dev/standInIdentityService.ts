import type { IdentityService } from '@/services/account/identityService';
import { createStandInIdentityToken } from './server/shared/standInTokens';

/** Signs in as the provider's test user without opening a browser. Only the dev backend accepts its tokens. */
export function createStandInIdentityService(createNonce: () => string): IdentityService {
  return {
    isProviderSupported: () => true,
    requestIdentity: async ({ provider }) => ({
      provider,
      identityToken: createStandInIdentityToken(provider),
      nonce: createNonce(),
    }),
  };
}
