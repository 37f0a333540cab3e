import type { LinearUnit } from '@lapidex/backend/analysis/linearModel';
import { sum } from 'd3-array';
import { computeColumnStatistics, foldStandardization, stackRows, standardizeRow } from './matrix.ts';
import { minimizeLoss, type Schedule } from './optimize.ts';
import { tf } from './tensorflow.ts';

export interface LogisticExample {
  features: Float32Array;
  /** A probability. */
  target: number;
}

/** Fits on standardized features, and returns a model that takes the original ones. */
export function fitLogisticModel(examples: readonly LogisticExample[], schedule: Schedule): LinearUnit {
  const statistics = computeColumnStatistics(examples.map(({ features }) => features));
  const positiveCount = sum(examples, ({ target }) => target);
  const standardizedWeights = tf.variable(tf.zeros([statistics.means.length, 1]));
  const standardizedBias = tf.variable(
    tf.scalar(Math.log(positiveCount / (examples.length - positiveCount))),
  );

  function computeLoss(batch: LogisticExample[]): tf.Scalar {
    const inputs = stackRows(batch.map(({ features }) => standardizeRow(features, statistics)));
    const logits = tf.add(tf.matMul(inputs, standardizedWeights), standardizedBias);
    return tf.losses.sigmoidCrossEntropy(
      batch.map(({ target }) => [target]),
      logits,
    );
  }
  minimizeLoss(examples, [standardizedWeights, standardizedBias], computeLoss, schedule);

  const weights = Float32Array.from(standardizedWeights.dataSync());
  return foldStandardization({ weights, bias: standardizedBias.dataSync()[0] }, statistics);
}
