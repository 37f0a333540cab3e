import type { TraitHead } from '@lapidex/backend/analysis/photoModel';
import {
  type ColumnStatistics,
  convertToUnits,
  createRandomVariable,
  foldStandardization,
  normalizeRows,
} from '../numeric/matrix.ts';
import { applyWeights, multiplyMatrices } from '../numeric/matrixProduct.ts';
import { tf } from '../numeric/tensorflow.ts';
import type { RandomSource } from '../random.ts';

const DESCRIPTOR_LENGTH = 48;
// Adam moves every variable at one rate, so these factors set how fast each part learns.
const ATTRIBUTE_SCALE = 10;
const RESIDUAL_SCALE = 5;
const LABEL_SCALE = 35;

/** The trainable head of one trait. Each matrix has one row per photo or per class. */
export interface TraitNetwork {
  variables: tf.Variable[];
  computeDescriptors(standardizedFeatures: tf.Tensor): tf.Tensor;
  computeLabelLogits(descriptors: tf.Tensor): tf.Tensor;
  computeReferences(): tf.Tensor;
  exportHead(statistics: ColumnStatistics, labelTemperature: number): TraitHead;
}

/**
 * A stone's reference is a projection of its `classAttributes` plus a residual of its own. A stone with
 * few photos or none thereby borrows from the stones that share its attributes.
 */
export function createTraitNetwork(
  featureCount: number,
  labelCount: number,
  classAttributes: tf.Tensor2D,
  random: RandomSource,
): TraitNetwork {
  const [classCount, attributeCount] = classAttributes.shape;
  const descriptorWeights = createRandomVariable([featureCount, DESCRIPTOR_LENGTH], random);
  const attributeWeights = createRandomVariable([attributeCount, DESCRIPTOR_LENGTH], random);
  const residuals = tf.variable(tf.zeros([classCount, DESCRIPTOR_LENGTH]));
  const labelWeights = tf.variable(tf.zeros([DESCRIPTOR_LENGTH, labelCount]));
  const labelBiases = tf.variable(tf.zeros([labelCount]));

  return {
    variables: [descriptorWeights, attributeWeights, residuals, labelWeights, labelBiases],
    computeDescriptors: (features) => normalizeRows(applyWeights(features, descriptorWeights)),
    computeLabelLogits: (descriptors) =>
      tf.mul(tf.add(multiplyMatrices(descriptors, labelWeights), labelBiases), LABEL_SCALE),
    computeReferences() {
      const projections = applyWeights(classAttributes, tf.mul(attributeWeights, ATTRIBUTE_SCALE));
      return normalizeRows(tf.add(projections, tf.mul(residuals, RESIDUAL_SCALE)));
    },
    exportHead: (statistics, labelTemperature) => ({
      descriptorLayer: convertToUnits(descriptorWeights).map((unit) => foldStandardization(unit, statistics)),
      labelLayer: convertToUnits(
        tf.mul(labelWeights, LABEL_SCALE / labelTemperature),
        tf.mul(labelBiases, LABEL_SCALE / labelTemperature),
      ),
    }),
  };
}
