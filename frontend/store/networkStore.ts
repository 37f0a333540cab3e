import { createStore, type StoreApi } from 'zustand/vanilla';

interface NetworkState {
  isOnline: boolean;
}
export type NetworkStore = StoreApi<NetworkState>;

export function createNetworkStore(): NetworkStore {
  return createStore<NetworkState>(() => ({ isOnline: true }));
}
