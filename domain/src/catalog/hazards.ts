import type { CatalogStone } from './catalogStone.ts';
import type { Hazard } from './vocabulary.ts';

/** The hazards that ordinary handling and the home tests do not make dangerous. */
const MINOR_HAZARDS: readonly Hazard[] = ['soluble', 'sharp', 'copper'];

export function isSeriousHazard(hazard: Hazard): boolean {
  return !MINOR_HAZARDS.includes(hazard);
}

export function hasSeriousHazard(stone: CatalogStone): boolean {
  return stone.hazards.some(isSeriousHazard);
}
