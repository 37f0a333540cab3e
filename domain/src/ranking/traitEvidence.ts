import { type ObservedTraits, type Trait, TRAIT_LABELS } from '../scan/observedTraits.ts';
import { computeSimilarity } from './descriptor.ts';
import { AVERAGE_RESEMBLANCE, createLabelComparer, isWorkedShape } from './labelResemblance.ts';
import { getReferences, type RankingIndex } from './rankingIndex.ts';

// Evidence is in log-odds, which puts descriptors and labels on one scale.
// The constants are fitted on photo sources that were left out of training.
export const AVERAGE_EVIDENCE = 1;
const DESCRIPTOR_WEIGHT = 9.6;
const LABEL_WEIGHT_WITH_DESCRIPTOR = 0.75;
const LABEL_WEIGHT_WITHOUT_DESCRIPTOR = 2.5;
/** Bounds the evidence against a stone whose record has none of the labels, since labels can be wrong. */
const MEASURED_RESEMBLANCE_FLOOR = 0.1;
const ENTERED_RESEMBLANCE_FLOORS: Record<Trait, number> = {
  color: 0.005,
  luster: 0.03,
  habit: 0.05,
  texture: 0.05,
};

/** One value per stone of the index. Null means that the trait says nothing about the stone. */
export type TraitEvidence = (number | null)[];

export function getObservedLabels(observed: ObservedTraits, trait: Trait): string[] {
  return [observed[trait] ?? []].flat();
}

function convertToLogOdds(resemblance: number | null, floor: number): number {
  return resemblance === null ? 0 : Math.log((resemblance + floor) / (AVERAGE_RESEMBLANCE + floor));
}

/** Two entered colors each count for half, so a stone that has both fits best. */
function weighLabels({ stones }: RankingIndex, trait: Trait, labels: readonly string[]): TraitEvidence {
  const comparers = labels.map((label) =>
    createLabelComparer(
      trait,
      TRAIT_LABELS[trait].map((other) => Number(other === label)),
    ),
  );
  return stones.map((stone) => {
    let totalResemblance = 0;
    for (const compareStone of comparers) {
      const resemblance = compareStone(stone);
      if (resemblance === null) return null;
      totalResemblance += resemblance;
    }
    const logOdds = convertToLogOdds(totalResemblance / labels.length, ENTERED_RESEMBLANCE_FLOORS[trait]);
    return AVERAGE_EVIDENCE + LABEL_WEIGHT_WITHOUT_DESCRIPTOR * logOdds;
  });
}

export function computeTraitEvidence(
  index: RankingIndex,
  observed: ObservedTraits,
  trait: Trait,
): TraitEvidence {
  const { descriptor, labelProbabilities } = observed.measurements[trait] ?? {};
  const hasWorkedShape = isWorkedShape(observed[trait]);
  if (!descriptor || !labelProbabilities) {
    const labels = getObservedLabels(observed, trait);
    return labels.length === 0 || hasWorkedShape
      ? index.stones.map(() => null)
      : weighLabels(index, trait, labels);
  }

  const references = observed.modelVersion === index.modelVersion ? getReferences(index, trait) : [];
  const compareStone = createLabelComparer(trait, labelProbabilities);
  return index.stones.map((stone, stoneIndex) => {
    const reference = references[stoneIndex];
    const resemblance = compareStone(stone);
    if (!reference && resemblance === null) return null;
    const logOdds = convertToLogOdds(resemblance, MEASURED_RESEMBLANCE_FLOOR);
    const evidence = reference
      ? DESCRIPTOR_WEIGHT * computeSimilarity(descriptor, reference) + LABEL_WEIGHT_WITH_DESCRIPTOR * logOdds
      : AVERAGE_EVIDENCE + LABEL_WEIGHT_WITHOUT_DESCRIPTOR * logOdds;
    // Any stone can be tumbled or cut, so a worked shape counts against none.
    return hasWorkedShape && evidence < AVERAGE_EVIDENCE ? null : evidence;
  });
}
