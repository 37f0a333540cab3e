import type { LinearUnit } from '@lapidex/backend/analysis/linearModel';
import { VIEW_WEIGHTS } from '@lapidex/backend/analysis/photoFeatures';
import { computeMeanVector } from '@lapidex/backend/analysis/vector';
import type { TrainingPhoto } from '../dataset.ts';
import { fitLogisticModel, type LogisticExample } from '../numeric/fitLogisticModel.ts';

/** Non-stone photos are repeated until there are this many for each stone photo. */
const NON_STONE_RATIO = 0.5;
const LABEL_SMOOTHING = 0.02;

export function trainStoneDetector(photos: readonly TrainingPhoto[]): LinearUnit {
  const stoneCount = photos.filter(({ isStone }) => isStone).length;
  const repeatCount = Math.ceil((NON_STONE_RATIO * stoneCount) / (photos.length - stoneCount));
  const examples = photos.flatMap(({ viewFeatures, isStone }): LogisticExample[] => {
    const features = computeMeanVector(viewFeatures, VIEW_WEIGHTS);
    return isStone
      ? [{ features, target: 1 - LABEL_SMOOTHING }]
      : Array(repeatCount).fill({ features, target: LABEL_SMOOTHING });
  });
  return fitLogisticModel(examples, { epochCount: 3, learningRate: 0.0002, weightDecay: 10 });
}
