import { z } from 'zod';
import { mapTraits, TRAITS } from '../scan/observedTraits.ts';
import { getTraitReason, type StoneMatches, traitReasonSchema } from './matchStones.ts';
import type { Answer } from './questions.ts';
import { computeScorePoints, getAttainablePoints, selectStoneIndexes } from './scorePoints.ts';

export const CANDIDATE_COUNT = 5;

export const candidateSchema = z.object({
  stoneId: z.string(),
  /** `scorePoints` over the most points attainable with the answers given. */
  score: z.number().min(0).max(1),
  scorePoints: z.int(),
  reasons: z.record(z.enum(TRAITS), traitReasonSchema),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** Ranks the whole catalog after `answers`, and returns the first `limit` stones. */
export function rankCandidates(
  matches: StoneMatches,
  answers: readonly Answer[],
  limit: number = CANDIDATE_COUNT,
): Candidate[] {
  const scorePoints = computeScorePoints(matches, answers);
  const attainablePoints = getAttainablePoints(answers);
  const minimumPoints = scorePoints.slice().sort()[Math.max(0, scorePoints.length - limit)];
  return selectStoneIndexes(scorePoints, minimumPoints)
    .slice(0, limit)
    .map((stoneIndex) => ({
      stoneId: matches.index.stones[stoneIndex].id,
      score: Math.max(0, scorePoints[stoneIndex] / attainablePoints),
      scorePoints: scorePoints[stoneIndex],
      reasons: mapTraits((trait) => getTraitReason(matches, stoneIndex, trait)),
    }));
}
