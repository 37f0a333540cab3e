import { createContext, use } from 'react';
import { type ExtractState, useStore } from 'zustand';
import type { Application } from '@/store/application';
import type { Stores } from '@/store/stores';

export const ApplicationContext = createContext<Application | null>(null);

export function useApplication(): Application {
  const application = use(ApplicationContext);
  if (!application) throw new Error('useApplication requires an ApplicationContext provider.');
  return application;
}

/** Subscribes to the part of the store `storeName` that `selector` returns. */
export function useAppStore<StoreName extends keyof Stores, Selection>(
  storeName: StoreName,
  selector: (state: ExtractState<Stores[StoreName]>) => Selection,
): Selection {
  return useStore(useApplication().stores[storeName], selector);
}
