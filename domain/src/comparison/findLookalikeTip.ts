import type { CatalogStone } from '../catalog/catalogStone.ts';

/** Returns the tip with which either stone lists the other as a look-alike, or null when neither does. */
export function findLookalikeTip(firstStone: CatalogStone, secondStone: CatalogStone): string | null {
  const lookalike =
    firstStone.lookalikes.find(({ stoneId }) => stoneId === secondStone.id) ??
    secondStone.lookalikes.find(({ stoneId }) => stoneId === firstStone.id);
  return lookalike?.tip ?? null;
}
