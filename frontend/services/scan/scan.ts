import { type Answer, type Candidate, LOW_CONFIDENCE_THRESHOLD, type ObservedTraits } from '@lapidex/domain';

export type ScanStatus = 'pending' | 'analyzing' | 'done' | 'failed';

export type ScanFailure =
  | 'timeout'
  | 'serverError'
  | 'quotaExceeded'
  | 'angleLimitExceeded'
  | 'rateLimited'
  | 'invalidPhoto'
  | 'storageFull';

export interface Scan {
  id: string;
  /** Null for a guest's scan. */
  userId: string | null;
  createdAt: string;
  /** Paths in the `FileStore`. Empty for an identification without a photo. */
  photoPaths: string[];
  status: ScanStatus;
  /** Set when `status` is `failed`. */
  failure: ScanFailure | null;
  /** Set when `status` is `done`. */
  observed: ObservedTraits | null;
  /** The model's result, before the user corrected a trait of `observed`. Null when no photo was analyzed. */
  analyzed: ObservedTraits | null;
  candidates: Candidate[];
  answers: Answer[];
  chosenStoneId: string | null;
  /** True when the user rejected every match without choosing another stone. */
  isUnidentified: boolean;
}

export interface CompletedScan extends Scan {
  observed: ObservedTraits;
}

export function isCompletedScan(scan: Scan): scan is CompletedScan {
  return scan.status === 'done';
}

/** Returns true for a scan that the server has yet to answer, and that therefore reserves quota. */
export function isQueuedScan(scan: Scan): boolean {
  return scan.status === 'pending' || scan.status === 'analyzing';
}

/** Returns true when premium would let the scan run. */
export function requiresPremium({ failure }: Pick<Scan, 'failure'>): boolean {
  return failure === 'quotaExceeded' || failure === 'angleLimitExceeded';
}

export function hasLowConfidence({ observed }: Scan): boolean {
  return observed !== null && observed.confidence < LOW_CONFIDENCE_THRESHOLD;
}

/** Returns the stone that the user chose, or else the top candidate of a readable photo. */
export function getScanStoneId(scan: Scan): string | null {
  if (scan.chosenStoneId) return scan.chosenStoneId;
  if (scan.isUnidentified || hasLowConfidence(scan)) return null;
  return scan.candidates[0]?.stoneId ?? null;
}

export function getScanDirectory(scanId: string): string {
  return `scans/${scanId}`;
}
