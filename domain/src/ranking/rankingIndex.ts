import type { CatalogStone } from '../catalog/catalogStone.ts';
import type { Trait } from '../scan/observedTraits.ts';
import { decodeDescriptor } from './descriptor.ts';
import { getExpectedAnswer, type Question } from './questions.ts';

/** The catalog, prepared for ranking. Its fields are private to this directory. */
export interface RankingIndex {
  /** In tie-breaking order: by descending `occurrenceFrequency`, then by id. */
  readonly stones: readonly CatalogStone[];
  readonly modelVersion: string | null;
  readonly referenceCache: Partial<Record<Trait, (Int8Array | undefined)[]>>;
  readonly expectedAnswerCache: Record<string, (boolean | null)[]>;
}

/** `modelVersion` names the model that computed the `referenceDescriptors` of `stones`. */
export function createRankingIndex(
  stones: readonly CatalogStone[],
  modelVersion: string | null,
): RankingIndex {
  const sortedStones = [...stones].sort(
    (first, second) =>
      second.occurrenceFrequency - first.occurrenceFrequency || (first.id < second.id ? -1 : 1),
  );
  return { stones: sortedStones, modelVersion, referenceCache: {}, expectedAnswerCache: {} };
}

/** Returns each stone's reference descriptor for `trait`, decoding them on first use. */
export function getReferences(index: RankingIndex, trait: Trait): (Int8Array | undefined)[] {
  return (index.referenceCache[trait] ??= index.stones.map(
    ({ referenceDescriptors }) => referenceDescriptors && decodeDescriptor(referenceDescriptors[trait]),
  ));
}

/** Returns each stone's true answer to `question`, computing them on first use. */
export function getExpectedAnswers(index: RankingIndex, question: Question): (boolean | null)[] {
  return (index.expectedAnswerCache[question.id] ??= index.stones.map((stone) =>
    getExpectedAnswer(stone, question),
  ));
}
