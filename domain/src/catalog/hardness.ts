import { type CatalogStone, MOHS_MAXIMUM, MOHS_MINIMUM } from './catalogStone.ts';

export type HardnessRange = Pick<CatalogStone, 'mohsMin' | 'mohsMax'>;

export const FULL_HARDNESS_RANGE: HardnessRange = { mohsMin: MOHS_MINIMUM, mohsMax: MOHS_MAXIMUM };

/** The Mohs hardness of the materials that a stone is scratched against. */
export const REFERENCE_HARDNESS = { fingernail: 2.5, coin: 3.5, glass: 5.5, quartz: 7 } as const;

/** Both ranges include their ends. */
export function hasHardnessOverlap(firstRange: HardnessRange, secondRange: HardnessRange): boolean {
  return firstRange.mohsMin <= secondRange.mohsMax && secondRange.mohsMin <= firstRange.mohsMax;
}

/** Returns "7" or "6.5–7". */
export function formatHardness({ mohsMin, mohsMax }: HardnessRange): string {
  return mohsMin === mohsMax ? `${mohsMin}` : `${mohsMin}–${mohsMax}`;
}
