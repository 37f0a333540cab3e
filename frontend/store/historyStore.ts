import { createStore, type StoreApi } from 'zustand/vanilla';
import { getScanDirectory, type Scan } from '@/services/scan/scan';
import { deleteScanRow, readScans, writeScan } from '@/services/scan/scanRepository';
import type { StoreContext } from './storeContext';

interface HistoryState {
  isLoaded: boolean;
  /** The scans of every user of this phone, newest first. `useUserScans` selects the current user's. */
  scans: Scan[];
  loadScans: () => Promise<void>;
  addScan: (scan: Scan) => Promise<void>;
  /** Applies `changes` at once and then stores them. Does nothing when the scan has been deleted. */
  updateScan: (scanId: string, changes: Partial<Scan>) => Promise<void>;
  deleteScan: (scanId: string) => Promise<void>;
  assignGuestScans: (userId: string) => Promise<void>;
  deleteUserScans: (userId: string) => Promise<void>;
}
export type HistoryStore = StoreApi<HistoryState>;

export function selectScan({ scans }: HistoryState, scanId: string): Scan | undefined {
  return scans.find(({ id }) => id === scanId);
}

export function selectUserScans({ scans }: Pick<HistoryState, 'scans'>, userId: string | null): Scan[] {
  return scans.filter((scan) => scan.userId === userId);
}

/** A stored scan is `analyzing` only when the app was terminated during its request. */
function requeueInterruptedScan(scan: Scan): Scan {
  return scan.status === 'analyzing' ? { ...scan, status: 'pending' } : scan;
}

export function createHistoryStore({ services, database }: StoreContext): HistoryStore {
  return createStore<HistoryState>((set, get) => ({
    isLoaded: false,
    scans: [],

    async loadScans() {
      const scans = await readScans(database);
      set({ scans: scans.map(requeueInterruptedScan), isLoaded: true });
    },

    async addScan(scan) {
      await writeScan(database, scan);
      set({ scans: [scan, ...get().scans] });
    },

    async updateScan(scanId, changes) {
      const previousScan = selectScan(get(), scanId);
      if (!previousScan) return;
      const updatedScan = { ...previousScan, ...changes };
      set({ scans: get().scans.map((scan) => (scan === previousScan ? updatedScan : scan)) });
      await writeScan(database, updatedScan);
    },

    async deleteScan(scanId) {
      // The scan leaves the state first, so that a response in flight cannot write it back.
      set({ scans: get().scans.filter(({ id }) => id !== scanId) });
      await deleteScanRow(database, scanId);
      await services.files.deleteDirectory(getScanDirectory(scanId));
    },

    async assignGuestScans(userId) {
      for (const scan of selectUserScans(get(), null)) await get().updateScan(scan.id, { userId });
    },

    async deleteUserScans(userId) {
      for (const scan of selectUserScans(get(), userId)) await get().deleteScan(scan.id);
    },
  }));
}
