import { VIEW_WEIGHTS } from '@lapidex/backend/analysis/photoFeatures';
import { computeMeanVector } from '@lapidex/backend/analysis/vector';
import type { TrainingPhoto } from '../dataset.ts';
import { type ColumnStatistics, standardizeRow } from '../numeric/matrix.ts';
import { type RandomSource, sampleUniform } from '../random.ts';

const DROPOUT_RATE = 0.55;
const MAX_SHIFT_SCALE = 1.7;

/**
 * Returns a function that mixes a photo's views in random proportions, shifts the result, standardizes it and
 * applies dropout. A shift is the change that `simulatePhonePhoto` caused in some other photo's features,
 * so every photo is augmented without another pass through the backbone.
 */
export function createFeatureAugmenter(
  photos: readonly TrainingPhoto[],
  statistics: ColumnStatistics,
  random: RandomSource,
): (photo: TrainingPhoto) => Float32Array {
  const shifts = [
    new Float32Array(statistics.means.length),
    ...photos.flatMap(
      ({ features, simulatedFeatures }) =>
        simulatedFeatures?.map((value, column) => value - features[column]) ?? [],
    ),
  ];

  return ({ viewFeatures }) => {
    const features = computeMeanVector(
      viewFeatures,
      VIEW_WEIGHTS.map((weight) => weight * random() ** 3),
    );
    const shift = shifts[Math.floor(random() * shifts.length)];
    const shiftScale = sampleUniform(-MAX_SHIFT_SCALE, MAX_SHIFT_SCALE, random);
    for (let column = 0; column < features.length; column++) {
      const isDropped = random() < DROPOUT_RATE;
      features[column] = isDropped ? statistics.means[column] : features[column] + shiftScale * shift[column];
    }
    return standardizeRow(features, statistics);
  };
}
