import type { PhotoModel } from '@lapidex/backend/analysis/photoModel';
import {
  encodeDescriptor,
  mapTraits,
  type Trait,
  TRAIT_LABELS,
  TRAIT_WEIGHTS,
  TRAITS,
} from '@lapidex/domain';
import { computeColumnStatistics, stackRows } from '../numeric/matrix.ts';
import { multiplyMatrices } from '../numeric/matrixProduct.ts';
import { minimizeLoss } from '../numeric/optimize.ts';
import { tf } from '../numeric/tensorflow.ts';
import { createRandomSource } from '../random.ts';
import { createFeatureAugmenter } from './featureAugmentation.ts';
import type { HeadDataset, HeadExample } from './headExamples.ts';
import { encodeAttributes } from './stoneAttributes.ts';
import { createTraitNetwork, type TraitNetwork } from './traitNetwork.ts';

const SCHEDULE = { epochCount: 12, learningRate: 0.002, weightDecay: 0.3 };
const SIMILARITY_SCALE = 12;
/** The exponent of the generalized cross-entropy, which lets a mislabelled photo count for less. */
const ROBUSTNESS_EXPONENT = 0.15;
const VISIBLE_LABEL_LOSS_WEIGHT = 1.5;
const RECORDED_LABEL_LOSS_WEIGHT = 0.3;
/** These bring a label's mean confidence down to its accuracy on sources left out of training. */
const LABEL_TEMPERATURES: Record<Trait, number> = { color: 1, luster: 1.5, habit: 1.3, texture: 1.5 };

/** Returns, for each row, the sum of `values` weighted by `weightRows`. */
function sumWeighted(values: tf.Tensor, weightRows: ArrayLike<number>[]): tf.Tensor {
  return tf.sum(tf.mul(values, stackRows(weightRows)), 1);
}

function computeStoneLoss(similarities: Record<Trait, tf.Tensor>, batch: HeadExample[]): tf.Scalar {
  const logits = tf.addN([
    stackRows(batch.map(({ classLogPriors }) => classLogPriors)),
    ...TRAITS.map((trait) => tf.mul(similarities[trait], SIMILARITY_SCALE * TRAIT_WEIGHTS[trait])),
  ]);
  const acceptedProbability = sumWeighted(
    tf.softmax(logits),
    batch.map(({ acceptedClasses }) => acceptedClasses),
  );
  return tf.div(tf.mean(tf.pow(acceptedProbability, ROBUSTNESS_EXPONENT)), -ROBUSTNESS_EXPONENT);
}

function computeLabelLoss(labelLogits: tf.Tensor, trait: Trait, batch: HeadExample[]): tf.Scalar {
  const targets = batch.map(({ labelTargets }) => labelTargets[trait]);
  const plausibilities = batch.map(({ labelPlausibilities }) => labelPlausibilities[trait]);
  return tf.add(
    tf.mul(tf.mean(sumWeighted(tf.logSoftmax(labelLogits), targets)), -VISIBLE_LABEL_LOSS_WEIGHT),
    tf.mul(
      tf.mean(tf.log(sumWeighted(tf.softmax(labelLogits), plausibilities))),
      -RECORDED_LABEL_LOSS_WEIGHT,
    ),
  );
}

function computeLoss(
  networks: Record<Trait, TraitNetwork>,
  features: tf.Tensor,
  batch: HeadExample[],
): tf.Scalar {
  const descriptors = mapTraits((trait) => networks[trait].computeDescriptors(features));
  const similarities = mapTraits((trait) =>
    multiplyMatrices(descriptors[trait], tf.transpose(networks[trait].computeReferences())),
  );
  return tf.addN([
    computeStoneLoss(similarities, batch),
    ...TRAITS.map((trait) =>
      computeLabelLoss(networks[trait].computeLabelLogits(descriptors[trait]), trait, batch),
    ),
  ]);
}

/** Trains the four descriptors to identify the stone together, and each to predict its trait's label. */
export function trainHeads({
  classes,
  examples,
}: HeadDataset): Pick<PhotoModel, 'heads' | 'referenceDescriptors'> {
  const random = createRandomSource('heads');
  const photos = examples.map(({ photo }) => photo);
  const statistics = computeColumnStatistics(photos.map(({ features }) => features));
  const augmentFeatures = createFeatureAugmenter(photos, statistics, random);
  const classAttributes = stackRows(classes.map(encodeAttributes));
  const networks = mapTraits((trait) =>
    createTraitNetwork(statistics.means.length, TRAIT_LABELS[trait].length, classAttributes, random),
  );

  minimizeLoss(
    examples,
    TRAITS.flatMap((trait) => networks[trait].variables),
    (batch) => computeLoss(networks, stackRows(batch.map(({ photo }) => augmentFeatures(photo))), batch),
    SCHEDULE,
  );

  const references = mapTraits((trait) => networks[trait].computeReferences().arraySync() as number[][]);
  return {
    heads: mapTraits((trait) => networks[trait].exportHead(statistics, LABEL_TEMPERATURES[trait])),
    referenceDescriptors: Object.fromEntries(
      classes.map(({ id }, classIndex) => [
        id,
        mapTraits((trait) => encodeDescriptor(references[trait][classIndex])),
      ]),
    ),
  };
}
