import type { ObservedTraits, Trait } from '../scan/observedTraits.ts';

/** The traits that the user picked. An absent or null trait, or an empty `color`, is skipped. */
export type TraitSelection = Partial<Pick<ObservedTraits, Trait>>;

export function createManualTraits({
  color = [],
  luster = null,
  habit = null,
  texture = null,
}: TraitSelection): ObservedTraits {
  return { color, luster, habit, texture, confidence: 1, measurements: {}, modelVersion: null };
}

/** Sets `trait` to `value` and drops its measurement, so that the label alone decides the trait. */
export function correctTrait<CorrectedTrait extends Trait>(
  observed: ObservedTraits,
  trait: CorrectedTrait,
  value: ObservedTraits[CorrectedTrait],
): ObservedTraits {
  const measurements = { ...observed.measurements };
  delete measurements[trait];
  return { ...observed, [trait]: value, measurements };
}
