import type { LinearUnit } from '@lapidex/backend/analysis/linearModel';
import type { TrainingPhoto } from '../dataset.ts';
import { fitLogisticModel, type LogisticExample } from '../numeric/fitLogisticModel.ts';

/** Non-stone photos are repeated until there are this many for each stone photo. */
const NON_STONE_RATIO = 0.35;
const LABEL_SMOOTHING = 0.02;

export function trainStoneDetector(photos: readonly TrainingPhoto[]): LinearUnit {
  const stoneCount = photos.filter(({ isStone }) => isStone).length;
  const repeatCount = Math.ceil((NON_STONE_RATIO * stoneCount) / (photos.length - stoneCount));
  const examples = photos.flatMap(({ features, simulatedFeatures, isStone }): LogisticExample[] => {
    const example = {
      features: simulatedFeatures ?? features,
      target: isStone ? 1 - LABEL_SMOOTHING : LABEL_SMOOTHING,
    };
    return Array(isStone ? 1 : repeatCount).fill(example);
  });
  return fitLogisticModel(examples, { epochCount: 6, learningRate: 0.0002, weightDecay: 10 });
}
