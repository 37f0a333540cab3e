import type { CatalogStone } from '../catalog/catalogStone.ts';
import { type Color, WORKED_SHAPES } from '../catalog/vocabulary.ts';
import { type Trait, TRAIT_LABELS } from '../scan/observedTraits.ts';

/** The mean resemblance between a label and a catalog record. */
export const AVERAGE_RESEMBLANCE = 0.2;
const RELATED_LABEL_RESEMBLANCE = 0.35;
/** How typical the first, second and third values in a record's list are. */
const TYPICALITY_BY_POSITION = [1, 0.75, 0.6];
const MINIMUM_TYPICALITY = 0.5;

export const STONE_FIELD_BY_TRAIT = {
  color: 'colors',
  luster: 'luster',
  habit: 'habit',
  texture: 'textures',
} as const;

/** A user who describes pyrite as yellow and metallic is right. */
const PLAIN_COLOR_BY_METALLIC_COLOR: Record<string, Color> = { gold: 'yellow', silver: 'gray' };

/** Groups of labels that are easily mistaken for one another. */
const RELATED_LABELS: { [Key in Trait]: (typeof TRAIT_LABELS)[Key][number][][] } = {
  color: [
    ['colorless', 'white'],
    ['white', 'gray'],
    ['white', 'tan'],
    ['gray', 'black', 'silver'],
    ['brown', 'tan'],
    ['brown', 'red', 'orange'],
    ['orange', 'yellow'],
    ['tan', 'yellow'],
    ['yellow', 'gold'],
    ['red', 'pink'],
    ['pink', 'purple'],
  ],
  luster: [
    ['metallic', 'submetallic'],
    ['vitreous', 'adamantine', 'resinous'],
    ['vitreous', 'waxy', 'greasy', 'resinous'],
    ['pearly', 'silky'],
    ['waxy', 'dull'],
  ],
  habit: [
    ['prismatic', 'pyramidal'],
    ['prismatic', 'tabular', 'bladed'],
    ['tabular', 'micaceous'],
    ['acicular', 'fibrous', 'radiating', 'bladed'],
    ['cubic', 'octahedral', 'dodecahedral', 'rhombohedral'],
    ['octahedral', 'pyramidal'],
    ['botryoidal', 'nodular', 'encrusting'],
    ['granular', 'massive', 'nodular'],
  ],
  texture: [
    ['fine-grained', 'earthy', 'porous'],
    ['fine-grained', 'smooth', 'mottled'],
    ['coarse-grained', 'mottled', 'fragmental'],
    ['coarse-grained', 'crystalline'],
    ['banded', 'layered'],
  ],
};

export function isWorkedShape(label: unknown): boolean {
  return WORKED_SHAPES.some((shape) => shape === label);
}

function isSameLabel(observedLabel: string, recordedLabel: string): boolean {
  return observedLabel === recordedLabel || observedLabel === PLAIN_COLOR_BY_METALLIC_COLOR[recordedLabel];
}

/** A worked shape fits every stone. */
export function fitsLabel(stone: CatalogStone, trait: Trait, observedLabel: string): boolean {
  return (
    isWorkedShape(observedLabel) ||
    stone[STONE_FIELD_BY_TRAIT[trait]].some((recordedLabel) => isSameLabel(observedLabel, recordedLabel))
  );
}

function compareLabels(trait: Trait, observedLabel: string, recordedLabel: string): number {
  if (isSameLabel(observedLabel, recordedLabel)) return 1;
  const groups: string[][] = RELATED_LABELS[trait];
  const areRelated = groups.some((group) => group.includes(observedLabel) && group.includes(recordedLabel));
  return areRelated ? RELATED_LABEL_RESEMBLANCE : 0;
}

/**
 * Returns a function that rates, from 0 to 1, how well a record's labels for `trait` fit the observed
 * `labelProbabilities`. That function returns null for a record without the trait.
 */
export function createLabelComparer(
  trait: Trait,
  labelProbabilities: readonly number[],
): (stone: CatalogStone) => number | null {
  const labels: readonly string[] = TRAIT_LABELS[trait];
  const computeExpectation = (getValue: (observedLabel: string) => number): number =>
    labels.reduce((sum, label, labelIndex) => sum + labelProbabilities[labelIndex] * getValue(label), 0);
  const baseResemblance = computeExpectation((label) => (isWorkedShape(label) ? AVERAGE_RESEMBLANCE : 0));
  const resemblanceByLabel = Object.fromEntries(
    labels.map((recordedLabel) => [
      recordedLabel,
      computeExpectation((label) => compareLabels(trait, label, recordedLabel)),
    ]),
  );

  const field = STONE_FIELD_BY_TRAIT[trait];
  return (stone) => {
    const recordedLabels = stone[field];
    if (recordedLabels.length === 0) return null;
    let resemblance = 0;
    for (let position = 0; position < recordedLabels.length; position++) {
      const typicality = TYPICALITY_BY_POSITION[position] ?? MINIMUM_TYPICALITY;
      resemblance = Math.max(resemblance, typicality * resemblanceByLabel[recordedLabels[position]]);
    }
    return baseResemblance + resemblance;
  };
}
