import {
  type CatalogStone,
  CHEMICAL_CLASSES,
  STONE_FIELD_BY_TRAIT,
  STONE_TYPES,
  TRAIT_LABELS,
  TRAITS,
  TRANSPARENCIES,
} from '@lapidex/domain';
import { sum } from 'd3-array';

const POSITION_DECAY = 0.6;
const CATEGORY_WEIGHT = 0.5;

/** Returns a distribution over `vocabulary` that favors the first of `values`, or zeros for no values. */
export function encodeRankedValues(values: readonly string[], vocabulary: readonly string[]): number[] {
  const totalWeight = sum(values, (_, position) => POSITION_DECAY ** position);
  return vocabulary.map((value) =>
    values.includes(value) ? POSITION_DECAY ** values.indexOf(value) / totalWeight : 0,
  );
}

/** Encodes the catalog fields that predict how `stone` looks. */
export function encodeAttributes(stone: CatalogStone): number[] {
  return [
    ...TRAITS.flatMap((trait) => encodeRankedValues(stone[STONE_FIELD_BY_TRAIT[trait]], TRAIT_LABELS[trait])),
    ...encodeRankedValues(stone.transparency, TRANSPARENCIES),
    ...STONE_TYPES.map((stoneType) => (stoneType === stone.stoneType ? CATEGORY_WEIGHT : 0)),
    ...CHEMICAL_CLASSES.map((chemicalClass) => (chemicalClass === stone.chemicalClass ? CATEGORY_WEIGHT : 0)),
  ];
}
