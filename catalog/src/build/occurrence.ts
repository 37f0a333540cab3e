import type { Rarity } from '@lapidex/domain';
import { round } from 'es-toolkit';
import type { MineralProperties } from '../facts/mineralFacts.ts';

/** The locality count of quartz, the most widespread mineral. */
const MAXIMUM_LOCALITY_COUNT = 64_599;
const MAXIMUM_PREVALENCE = 5;
const PREVALENCE_WEIGHT = 0.6;
const MINIMUM_LOCALITY_COUNTS = { common: 1500, uncommon: 200, rare: 20 };
/** A log-log regression of locality count on sitelink count, over the species that have both. */
const SITELINK_FIT = { factor: 0.042, exponent: 2.68 };

/** The open sources have no locality counts, so an import of those alone estimates them from sitelinks. */
export function estimateLocalityCount({ localityCount, sitelinkCount = 0 }: MineralProperties): number {
  return localityCount ?? SITELINK_FIT.factor * sitelinkCount ** SITELINK_FIT.exponent;
}

export function deriveRarity(localityCount: number): Rarity {
  if (localityCount >= MINIMUM_LOCALITY_COUNTS.common) return 'common';
  if (localityCount >= MINIMUM_LOCALITY_COUNTS.uncommon) return 'uncommon';
  return localityCount >= MINIMUM_LOCALITY_COUNTS.rare ? 'rare' : 'very-rare';
}

/**
 * Combines the curated `prevalence` (0 for a further species) with `localityCount`. Counts understate rocks and
 * trade stones, so they can only raise the result.
 */
export function computeOccurrenceFrequency(prevalence: number, localityCount: number): number {
  const prevalenceScore = prevalence / MAXIMUM_PREVALENCE;
  const localityScore = Math.min(1, Math.log1p(localityCount) / Math.log1p(MAXIMUM_LOCALITY_COUNT));
  const distributionScore = Math.max(prevalenceScore, localityScore);
  return round(PREVALENCE_WEIGHT * prevalenceScore + (1 - PREVALENCE_WEIGHT) * distributionScore, 3);
}
