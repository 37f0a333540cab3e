import type { Region } from 'sharp';
import type { Backbone, FeatureMap } from './backbone.ts';
import { computeColorHistogram } from './colorHistogram.ts';
import type { LinearUnit } from './linearModel.ts';
import { cropToSquare, getFullRegion, type RgbImage } from './rgbImage.ts';
import {
  computeCellWeights,
  computeStoneMask,
  getStoneRegion,
  measureStoneExtent,
  type StoneMask,
} from './stoneMask.ts';
import { computeMeanVector, concatenateVectors } from './vector.ts';

/** `baseWeight` is the pooling weight of a cell outside the stone mask, against 1 for the mask itself. */
export const SCENE_VIEW = { size: 160, baseWeight: 0.01 };
const OUTLINE_VIEW = { size: 224, baseWeight: 0.02, deviationCount: 3.8 };
const SURFACE_VIEW = { size: 160, baseWeight: 0.5, deviationCount: 2.4 };

/** The share of each of `viewFeatures` in a photo's features. */
export const VIEW_WEIGHTS = [0.2, 0.5, 0.3];

export interface FeatureExtractor {
  backbone: Backbone;
  locator: LinearUnit;
}

export interface PhotoFeatures {
  /** The features of the whole scene, of the stone's outline and of its surface, in that order. */
  viewFeatures: Float32Array[];
  stoneRegion: Region;
}

/** Returns the weighted mean of each channel, followed by the weighted standard deviation of each. */
function poolFeatureMap({ values, channelCount }: FeatureMap, cellWeights: Float64Array): Float32Array {
  const statistics = new Float32Array(2 * channelCount);
  const cellCount = cellWeights.length;
  for (let channel = 0; channel < channelCount; channel++) {
    let mean = 0;
    let meanSquare = 0;
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
      const value = values[channel * cellCount + cellIndex];
      mean += cellWeights[cellIndex] * value;
      meanSquare += cellWeights[cellIndex] * value * value;
    }
    statistics[channel] = mean;
    statistics[channelCount + channel] = Math.sqrt(Math.max(0, meanSquare - mean * mean));
  }
  return statistics;
}

async function analyzeView(
  { backbone, locator }: FeatureExtractor,
  image: RgbImage,
  region: Region,
  { size, baseWeight }: typeof SCENE_VIEW,
): Promise<{ mask: StoneMask; features: Float32Array }> {
  const viewImage = await cropToSquare(image, region, size);
  const featureMaps = await backbone.computeFeatureMaps(viewImage);
  const mask = computeStoneMask(locator, featureMaps);
  const cellWeights = featureMaps.map(({ gridSize }) => computeCellWeights(mask, gridSize, baseWeight));
  const statistics = concatenateVectors([
    ...featureMaps.map((featureMap, stageIndex) => poolFeatureMap(featureMap, cellWeights[stageIndex])),
    computeColorHistogram(viewImage, cellWeights[0]),
  ]);
  // The square root keeps a few strong activations from dominating a linear model.
  return { mask, features: statistics.map(Math.sqrt) };
}

/** Locates the stone in `image`, and pools the backbone's activations over it at three scales. */
export async function extractFeatures(extractor: FeatureExtractor, image: RgbImage): Promise<PhotoFeatures> {
  const scene = await analyzeView(extractor, image, getFullRegion(image), SCENE_VIEW);
  const extent = measureStoneExtent(scene.mask, image);
  const stoneRegion = getStoneRegion(extent, OUTLINE_VIEW.deviationCount, image);
  const surfaceRegion = getStoneRegion(extent, SURFACE_VIEW.deviationCount, image);
  const outline = await analyzeView(extractor, image, stoneRegion, OUTLINE_VIEW);
  const surface = await analyzeView(extractor, image, surfaceRegion, SURFACE_VIEW);
  return { viewFeatures: [scene.features, outline.features, surface.features], stoneRegion };
}

export function mergeViews(viewFeatures: readonly Float32Array[]): Float32Array {
  return computeMeanVector(viewFeatures, VIEW_WEIGHTS);
}
