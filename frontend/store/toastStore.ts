import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorMessage } from '@/services/errorMessages';

interface ToastState {
  toast: { message: string; tone: 'info' | 'error' } | null;
  showToast: (message: string) => void;
  /** Shows the message for `error`, or `defaultMessage` when its cause is not one that a user can act on. */
  showError: (error: unknown, defaultMessage?: string) => void;
  hideToast: () => void;
}
export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (message) => set({ toast: { message, tone: 'info' } }),
    showError: (error, defaultMessage) =>
      set({ toast: { message: getErrorMessage(error, defaultMessage), tone: 'error' } }),
    hideToast: () => set({ toast: null }),
  }));
}
