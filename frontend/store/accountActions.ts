import type {
  IdentityProviderConfig,
  ResetPasswordRequest,
  SignInRequest,
  SignUpRequest,
} from '@lapidex/domain';
import {
  deleteRemoteAccount,
  postPasswordReset,
  postPlatformSignIn,
  postSignIn,
  postSignUp,
} from '@/services/account/accountApi';
import { queueTokenRevocation } from '@/services/account/tokenRevocation';
import type { Application } from './application';
import { selectUserId } from './sessionStore';

function requireUserId({ stores }: Application): string {
  const userId = selectUserId(stores.session.getState());
  if (userId === null) throw new Error('session.user is null; the action requires a signed-in user.');
  return userId;
}

export async function signUp({ api, stores }: Application, request: SignUpRequest): Promise<void> {
  await stores.session.getState().startSession(await postSignUp(api, request));
}

export async function signIn({ api, stores }: Application, request: SignInRequest): Promise<void> {
  await stores.session.getState().startSession(await postSignIn(api, request));
}

/** Resolves to false when the user cancels. */
export async function signInWithProvider(
  { services, api, stores }: Application,
  config: IdentityProviderConfig,
): Promise<boolean> {
  const request = await services.identity.requestIdentity(config);
  if (!request) return false;
  await stores.session.getState().startSession(await postPlatformSignIn(api, request));
  return true;
}

export async function resetPassword(
  { api, stores }: Application,
  request: ResetPasswordRequest,
): Promise<void> {
  await stores.session.getState().startSession(await postPasswordReset(api, request));
}

export async function mergeGuestScans(application: Application): Promise<void> {
  await application.stores.history.getState().assignGuestScans(requireUserId(application));
  void application.scanQueue.processPendingScans();
}

/** Works offline, and keeps the user's local data. `synchronizeWithBackend` revokes the token. */
export async function signOut({ services, stores }: Application): Promise<void> {
  const { token, endSession } = stores.session.getState();
  if (token) await queueTokenRevocation(services.secureStore, token);
  await endSession();
}

/** Deletes the user's data from this phone. The session ends last, so an interrupted call can be repeated. */
export async function deleteLocalAccount(application: Application): Promise<void> {
  const { session, collection, history, entitlement } = application.stores;
  const userId = requireUserId(application);
  // Without a token, no synchronization can write the data back.
  await session.getState().expireSession();
  await collection.getState().deleteUserItems(userId);
  await history.getState().deleteUserScans(userId);
  await entitlement.getState().deleteCachedEntitlement();
  await session.getState().endSession();
}

export async function deleteAccount(application: Application): Promise<void> {
  await deleteRemoteAccount(application.api);
  await deleteLocalAccount(application);
}
