import { createHash } from 'node:crypto';

/** Returns the SHA-256 digest of the concatenated `parts`, in lowercase hex. */
export function computeSha256(...parts: (string | Uint8Array)[]): string {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part);
  return hash.digest('hex');
}
