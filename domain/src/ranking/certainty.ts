import { LOW_CONFIDENCE_THRESHOLD, type ObservedTraits } from '../scan/observedTraits.ts';
import { type Candidate, hasCloseCandidates } from './rankCandidates.ts';

export type Certainty = 'best-lead' | 'several';

/** Returns whether the result may single out its first candidate, or has to say that several stones fit. */
export function getCertainty(candidates: readonly Candidate[], observed: ObservedTraits): Certainty {
  if (candidates.length === 0 || observed.confidence < LOW_CONFIDENCE_THRESHOLD) return 'several';
  return hasCloseCandidates(candidates) ? 'several' : 'best-lead';
}
