import type { LinearUnit } from '@lapidex/backend/analysis/linearModel';
import { computeDotProduct, concatenateVectors } from '@lapidex/backend/analysis/vector';
import type { RandomSource } from '../random.ts';
import { tf } from './tensorflow.ts';

const VARIANCE_FLOOR = 1e-4;
const INITIAL_WEIGHT_DEVIATION = 0.01;

export interface ColumnStatistics {
  means: Float32Array;
  deviations: Float32Array;
}

export function stackRows(rows: readonly ArrayLike<number>[]): tf.Tensor2D {
  return tf.tensor2d(concatenateVectors(rows), [rows.length, rows[0].length]);
}

export function computeColumnStatistics(rows: readonly Float32Array[]): ColumnStatistics {
  const means = new Float32Array(rows[0].length);
  const variances = new Float32Array(means.length).fill(VARIANCE_FLOOR);
  for (const row of rows) {
    for (let column = 0; column < row.length; column++) means[column] += row[column] / rows.length;
  }
  for (const row of rows) {
    for (let column = 0; column < row.length; column++)
      variances[column] += (row[column] - means[column]) ** 2 / rows.length;
  }
  return { means, deviations: variances.map(Math.sqrt) };
}

export function standardizeRow(row: Float32Array, { means, deviations }: ColumnStatistics): Float32Array {
  const standardizedRow = new Float32Array(row.length);
  for (let column = 0; column < row.length; column++)
    standardizedRow[column] = (row[column] - means[column]) / deviations[column];
  return standardizedRow;
}

/** Converts a `unit` that takes standardized rows to one that takes the original rows. */
export function foldStandardization(unit: LinearUnit, { means, deviations }: ColumnStatistics): LinearUnit {
  const weights = unit.weights.map((weight, column) => weight / deviations[column]);
  return { weights, bias: unit.bias - computeDotProduct(weights, means) };
}

export function normalizeRows(matrix: tf.Tensor): tf.Tensor {
  return tf.mul(matrix, tf.rsqrt(tf.sum(tf.mul(matrix, matrix), 1, true)));
}

export function createRandomVariable(shape: [number, number], random: RandomSource): tf.Variable {
  return tf.variable(tf.randomNormal(shape, 0, INITIAL_WEIGHT_DEVIATION, 'float32', random()));
}

/** Converts `weights`, of shape [inputCount, unitCount], to one unit per column. */
export function convertToUnits(weights: tf.Tensor, biases?: tf.Tensor): LinearUnit[] {
  const columns = tf.transpose(weights).arraySync() as number[][];
  return columns.map((column, unitIndex) => ({
    weights: Float32Array.from(column),
    bias: biases?.dataSync()[unitIndex] ?? 0,
  }));
}
