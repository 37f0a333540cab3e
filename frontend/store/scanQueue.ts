import { createPendingScan } from '@/services/scan/createPendingScan';
import { rankScan } from '@/services/scan/rankScan';
import { getScanDirectory, requiresPremium, type Scan, type ScanStatus } from '@/services/scan/scan';
import { getScanFailure, postScan } from '@/services/scan/scanApi';
import type { Catalog } from '@/services/catalog/catalog';
import type { Unsubscribe } from '@/services/services';
import { selectScan, selectUserScans } from './historyStore';
import { RETRY_INTERVAL_MS } from './retryInterval';
import { selectUserId } from './sessionStore';
import type { StoreContext } from './storeContext';
import type { Stores } from './stores';

/** A longer backlog would fill the backend's queue, and time out on a weak signal. */
const MAX_CONCURRENT_SCANS = 2;

export interface ScanQueue {
  /** Saves a pending scan, starts its analysis and resolves to its id without waiting for the result. */
  enqueueScan: (photoUris: readonly string[]) => Promise<string>;
  /** Analyzes the current user's pending scans, when the backend is reachable and the catalog is installed. */
  processPendingScans: () => Promise<void>;
  retryScan: (scanId: string) => Promise<void>;
  /** Retries the scans that the backend refused with a 402. */
  retryPremiumScans: () => Promise<void>;
}

export function createScanQueue({ services, api }: StoreContext, stores: Stores): ScanQueue {
  const { addScan, updateScan } = stores.history.getState();
  const { showError } = stores.toast.getState();

  function getUserId(): string | null {
    return selectUserId(stores.session.getState());
  }

  function getUserScans(): Scan[] {
    return selectUserScans(stores.history.getState(), getUserId());
  }

  function getScansWithStatus(status: ScanStatus): Scan[] {
    return getUserScans().filter((scan) => scan.status === status);
  }

  /** A scan that the user has described keeps that result. */
  async function recordFailure(scanId: string, error: unknown): Promise<void> {
    const scan = selectScan(stores.history.getState(), scanId);
    const isDescribed = Boolean(scan?.observed) && scan?.analyzed === null;
    if (isDescribed) {
      showError(error, "The photo couldn't be scanned.");
      await updateScan(scanId, { status: 'done' }).catch(showError);
    } else {
      const failure = getScanFailure(error);
      await updateScan(scanId, { status: failure ? 'failed' : 'pending', failure }).catch(showError);
    }
  }

  async function analyzeScan(scan: Scan, catalog: Catalog): Promise<void> {
    const { token } = stores.session.getState();
    try {
      await updateScan(scan.id, { status: 'analyzing' });
      const { observed, quotaUsage } = await postScan(api, services.files, scan);
      await Promise.all([
        updateScan(scan.id, { ...rankScan(catalog, observed, scan.answers), analyzed: observed }),
        // The user can change during the request, and the usage is the sender's.
        scan.userId === getUserId() && stores.entitlement.getState().recordQuotaUsage(quotaUsage),
      ]);
    } catch (error) {
      await recordFailure(scan.id, error);
      // An unreachable backend pauses the queue. A scan that an expired token failed runs again without it.
      if (!getScanFailure(error) && token === stores.session.getState().token) return;
    }
    await processPendingScans();
  }

  async function processPendingScans(): Promise<void> {
    const pendingScans = getScansWithStatus('pending');
    if (pendingScans.length === 0 || !stores.network.getState().isOnline) return;
    const { catalog, downloadCatalog } = stores.catalog.getState();
    // `connectStores` calls this function again when the catalog is installed.
    if (!catalog) return downloadCatalog();
    const freeSlotCount = Math.max(0, MAX_CONCURRENT_SCANS - getScansWithStatus('analyzing').length);
    await Promise.all(pendingScans.slice(0, freeSlotCount).map((scan) => analyzeScan(scan, catalog)));
  }

  async function retryScan(scanId: string): Promise<void> {
    await updateScan(scanId, { status: 'pending', failure: null }).catch(showError);
    await processPendingScans();
  }

  return {
    processPendingScans,
    retryScan,

    async enqueueScan(photoUris) {
      const scan = await createPendingScan(services, getUserId(), photoUris);
      try {
        await addScan(scan);
      } catch (error) {
        await services.files.deleteDirectory(getScanDirectory(scan.id));
        throw error;
      }
      void processPendingScans();
      return scan.id;
    },

    async retryPremiumScans() {
      await Promise.all(
        getUserScans()
          .filter(requiresPremium)
          .map(({ id }) => retryScan(id)),
      );
    },
  };
}

/** A weak signal can drop a request without the phone going offline, so no reconnect would resend it. */
export function scheduleScanRetries({ processPendingScans }: ScanQueue, { catalog }: Stores): Unsubscribe {
  const intervalId = setInterval(() => {
    // Without a catalog, each attempt would start the whole download again.
    if (catalog.getState().catalog) void processPendingScans();
  }, RETRY_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
