import { type SessionResponse, type User, userSchema } from '@lapidex/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SecureStore } from '@/services/services';

const SESSION_KEY = 'session';
const storedSessionSchema = z.object({ user: userSchema, token: z.string().nullable() });

interface SessionState {
  /** Null for a guest. */
  user: User | null;
  /** Null for a guest, and for a user whose session has expired. That user's local data stays available. */
  token: string | null;
  startSession: (session: SessionResponse) => Promise<void>;
  expireSession: () => Promise<void>;
  endSession: () => Promise<void>;
}
export type SessionStore = StoreApi<SessionState>;

export async function createSessionStore(secureStore: SecureStore): Promise<SessionStore> {
  const storedJson = await secureStore.getItem(SESSION_KEY);
  const storedSession = storedJson
    ? storedSessionSchema.parse(JSON.parse(storedJson))
    : { user: null, token: null };

  return createStore<SessionState>((set, get) => ({
    ...storedSession,

    async startSession({ user, token }) {
      await secureStore.setItem(SESSION_KEY, JSON.stringify({ user, token }));
      set({ user, token });
    },

    async expireSession() {
      set({ token: null });
      await secureStore.setItem(SESSION_KEY, JSON.stringify({ user: get().user, token: null }));
    },

    async endSession() {
      await secureStore.deleteItem(SESSION_KEY);
      set({ user: null, token: null });
    },
  }));
}

/** Returns the id by which local data is partitioned, which is null for a guest. */
export function selectUserId({ user }: SessionState): string | null {
  return user?.id ?? null;
}
