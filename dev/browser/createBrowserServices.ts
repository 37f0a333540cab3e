import type { Services } from '@/services/services';
import { createBrowserFileStore } from './browserFileStore';

/** The stand-ins for the device services that a browser lacks. */
export async function createBrowserServices(): Promise<Partial<Services>> {
  return {
    files: await createBrowserFileStore(),
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    shareText: async () => alert('On a phone, this opens the share sheet.'),
    openSystemSettings: async () => alert('On a phone, this opens the system settings.'),
  };
}
