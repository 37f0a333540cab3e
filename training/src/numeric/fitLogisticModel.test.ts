import { predictProbability } from '@lapidex/backend/analysis/linearModel';
import { expect, test } from 'vitest';
import { fitLogisticModel } from './fitLogisticModel.ts';

test('predicts the target from unstandardized features', () => {
  const examples = [
    { features: Float32Array.of(100, 5), target: 0.2 },
    { features: Float32Array.of(120, 5), target: 0.9 },
  ];

  const model = fitLogisticModel(examples, { epochCount: 200, learningRate: 0.1, weightDecay: 0 });

  expect(predictProbability(model, examples[1].features)).toBeCloseTo(0.9);
});
