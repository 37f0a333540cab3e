import { LOW_CONFIDENCE_THRESHOLD, type ObservedTraits } from '../scan/observedTraits.ts';
import type { Answer } from './questions.ts';
import type { Candidate } from './rankCandidates.ts';
import { getAttainablePoints } from './scorePoints.ts';

export type Certainty = 'best-lead' | 'several';

// Fitted on held-out photo sources, so that a best lead is right at least 70% of the time even with wrong answers.
const MIN_MARGIN_POINTS = 100;
const MAX_SHORTFALL_POINTS = 200;

/**
 * Returns whether the result may single out its first candidate, or has to say that several stones fit. A margin
 * alone is not enough, because a wrong answer can give one to a stone that matches the photo poorly.
 */
export function getCertainty(
  [first, second]: readonly Candidate[],
  observed: ObservedTraits,
  answers: readonly Answer[],
): Certainty {
  if (!first || observed.confidence < LOW_CONFIDENCE_THRESHOLD) return 'several';
  const hasMargin = !second || first.scorePoints - second.scorePoints > MIN_MARGIN_POINTS;
  const isStrongMatch = getAttainablePoints(answers) - first.scorePoints <= MAX_SHORTFALL_POINTS;
  return hasMargin && isStrongMatch ? 'best-lead' : 'several';
}
