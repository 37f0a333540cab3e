/** How often pending scans and an incomplete sync are retried while the app is open. */
export const RETRY_INTERVAL_MS = 15_000;
