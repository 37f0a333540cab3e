import type { CatalogStone } from '@lapidex/domain';
import { orderBy } from 'es-toolkit';
import { getSharedAppearance } from '../imageKey.ts';
import { composeLookalikeTip } from '../text/composeLookalikeTip.ts';
import type { StoneFacts } from '../text/wording.ts';

const LOOKALIKE_COUNT = 3;
const WEIGHTS = {
  metallic: 4,
  colors: 3,
  habit: 2,
  luster: 1.5,
  transparency: 0.5,
  formation: 1,
  family: 1,
  chemicalClass: 0.5,
  density: 2,
  occurrence: 3.5,
};

/** Returns 0 to 1: half for the same most typical value, and half for the share of values in common. */
function computeListSimilarity(first: string[], second: string[]): number {
  const sharedCount = first.filter((value) => second.includes(value)).length;
  if (sharedCount === 0) return 0;
  return (Number(first[0] === second[0]) + sharedCount / Math.max(first.length, second.length)) / 2;
}

/** Favors stones that look and feel the same, occur in the same rocks and are likely to be known to the user. */
function computeSimilarity(stone: StoneFacts, candidate: StoneFacts): number {
  const densities = [stone.densityGcc, candidate.densityGcc];
  return (
    WEIGHTS.metallic * Number(isMetallic(stone) === isMetallic(candidate)) +
    WEIGHTS.colors * computeListSimilarity(stone.colors, candidate.colors) +
    WEIGHTS.habit * computeListSimilarity(stone.habit, candidate.habit) +
    WEIGHTS.luster * computeListSimilarity(stone.luster, candidate.luster) +
    WEIGHTS.transparency * computeListSimilarity(stone.transparency, candidate.transparency) +
    WEIGHTS.formation * computeListSimilarity(stone.formation, candidate.formation) +
    WEIGHTS.family * Number(stone.family === candidate.family) +
    WEIGHTS.chemicalClass * Number(stone.chemicalClass === candidate.chemicalClass) +
    WEIGHTS.density * (Math.min(...densities) / Math.max(...densities)) +
    WEIGHTS.occurrence * candidate.occurrenceFrequency
  );
}

function isMetallic(stone: StoneFacts): boolean {
  return getSharedAppearance(stone).finish === 'metallic';
}

/** Returns the most similar of the `candidates` that share a color with `stone` and that a test tells apart from it. */
export function findLookalikes(stone: StoneFacts, candidates: StoneFacts[]): CatalogStone['lookalikes'] {
  const scoredCandidates = candidates
    .filter(({ id, colors }) => id !== stone.parentId && colors.some((color) => stone.colors.includes(color)))
    .map((candidate) => ({ candidate, similarity: computeSimilarity(stone, candidate) }));

  const lookalikes: CatalogStone['lookalikes'] = [];
  for (const { candidate } of orderBy(scoredCandidates, ['similarity'], ['desc'])) {
    const tip = composeLookalikeTip(stone, candidate);
    if (tip) lookalikes.push({ stoneId: candidate.id, tip });
    if (lookalikes.length === LOOKALIKE_COUNT) break;
  }
  return lookalikes;
}
