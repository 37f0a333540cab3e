import { type Color, mapTraits, type ObservedTraits, TRAIT_LABELS } from '@lapidex/domain';
import { applyLayer, predictDistribution } from './linearModel.ts';
import type { TraitHead, VersionedPhotoModel } from './photoModel.ts';
import { normalizeVector } from './vector.ts';

/** A second color is reported when its probability is at least this share of the first one's. */
const SECOND_COLOR_RATIO = 0.5;
const DECIMAL_PLACES = 4;

interface Measurement {
  confidence: number;
  descriptor: number[];
  labelProbabilities: number[];
}

function roundValue(value: number): number {
  return Number(value.toFixed(DECIMAL_PLACES));
}

function measureTrait({ descriptorLayer, labelLayer }: TraitHead, features: Float32Array): Measurement {
  const descriptor = normalizeVector(applyLayer(descriptorLayer, features));
  const labelProbabilities = Array.from(predictDistribution(labelLayer, descriptor), roundValue);
  return {
    confidence: Math.max(...labelProbabilities),
    descriptor: Array.from(descriptor, roundValue),
    labelProbabilities,
  };
}

function rankLabels<Label>(
  labels: readonly Label[],
  { labelProbabilities }: Measurement,
): { label: Label; probability: number }[] {
  return labels
    .map((label, labelIndex) => ({ label, probability: labelProbabilities[labelIndex] }))
    .sort((first, second) => second.probability - first.probability);
}

function readColors(measurement: Measurement): { colors: Color[]; confidence: number } {
  const [first, second] = rankLabels(TRAIT_LABELS.color, measurement);
  if (second.probability < SECOND_COLOR_RATIO * first.probability)
    return { colors: [first.label], confidence: first.probability };
  return {
    colors: [first.label, second.label],
    confidence: Math.min(1, roundValue(first.probability + second.probability)),
  };
}

/** Applies the trait heads to the merged `features` of a scan. */
export function readTraits(
  model: VersionedPhotoModel,
  features: Float32Array,
  confidence: number,
): ObservedTraits {
  const measurements = mapTraits((trait) => measureTrait(model.heads[trait], features));
  const { colors, confidence: colorConfidence } = readColors(measurements.color);
  return {
    color: colors,
    luster: rankLabels(TRAIT_LABELS.luster, measurements.luster)[0].label,
    habit: rankLabels(TRAIT_LABELS.habit, measurements.habit)[0].label,
    texture: rankLabels(TRAIT_LABELS.texture, measurements.texture)[0].label,
    confidence: roundValue(confidence),
    measurements: { ...measurements, color: { ...measurements.color, confidence: colorConfidence } },
    modelVersion: model.version,
  };
}
