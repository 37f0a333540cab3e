import type { ObservedTraits } from '@lapidex/domain';
import type { Backbone } from './backbone.ts';
import { predictProbability } from './linearModel.ts';
import { extractFeatures, mergeViews } from './photoFeatures.ts';
import type { VersionedPhotoModel } from './photoModel.ts';
import { measureQuality, rateQuality } from './photoQuality.ts';
import { readTraits } from './readTraits.ts';
import type { RgbImage } from './rgbImage.ts';
import { computeMeanVector } from './vector.ts';

/** Keeps the weighted mean defined when no angle is readable. */
const MINIMUM_ANGLE_WEIGHT = 0.01;

interface Angle {
  features: Float32Array;
  confidence: number;
}

async function analyzeAngle(backbone: Backbone, model: VersionedPhotoModel, image: RgbImage): Promise<Angle> {
  const { viewFeatures, stoneRegion } = await extractFeatures({ backbone, locator: model.locator }, image);
  const features = mergeViews(viewFeatures);
  const quality = rateQuality(await measureQuality(image, stoneRegion));
  return { features, confidence: quality * predictProbability(model.stoneDetector, features) };
}

/** Merges the angles in `images`, each weighted by its confidence, so that a bad one does not spoil the scan. */
export async function analyzeImages(
  backbone: Backbone,
  model: VersionedPhotoModel,
  images: readonly RgbImage[],
): Promise<ObservedTraits> {
  const angles = await Promise.all(images.map((image) => analyzeAngle(backbone, model, image)));
  const confidences = angles.map(({ confidence }) => confidence);
  const features = computeMeanVector(
    angles.map((angle) => angle.features),
    confidences.map((confidence) => Math.max(MINIMUM_ANGLE_WEIGHT, confidence)),
  );
  return readTraits(model, features, Math.max(...confidences));
}
