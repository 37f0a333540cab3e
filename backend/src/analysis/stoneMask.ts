import type { Region } from 'sharp';
import type { FeatureMap } from './backbone.ts';
import { type LinearUnit, predictProbability } from './linearModel.ts';
import type { RgbImage } from './rgbImage.ts';

const LOCATOR_STAGE_INDEX = 2;
const MINIMUM_DEVIATION_CELLS = 0.4;

/** The probability that each cell of a square grid shows stone, row by row. */
export interface StoneMask {
  probabilities: number[];
  gridSize: number;
}

/** The center and standard deviations of the stone's area, in pixels. */
export interface StoneExtent {
  centerX: number;
  centerY: number;
  deviationX: number;
  deviationY: number;
}

/** Returns the locator's input for each grid cell. */
export function getCellFeatures(featureMaps: readonly FeatureMap[]): Float32Array[] {
  const { values, channelCount, gridSize } = featureMaps[LOCATOR_STAGE_INDEX];
  const cellCount = gridSize ** 2;
  return Array.from({ length: cellCount }, (_, cellIndex) => {
    const features = new Float32Array(channelCount);
    for (let channel = 0; channel < channelCount; channel++)
      features[channel] = values[channel * cellCount + cellIndex];
    return features;
  });
}

export function computeStoneMask(locator: LinearUnit, featureMaps: readonly FeatureMap[]): StoneMask {
  const probabilities = getCellFeatures(featureMaps).map((features) => predictProbability(locator, features));
  return { probabilities, gridSize: Math.sqrt(probabilities.length) };
}

/**
 * Resamples `mask` to `gridSize` as weights that sum to 1. A cell counts for its squared probability,
 * which suppresses the doubtful cells, plus `baseWeight`.
 */
export function computeCellWeights(mask: StoneMask, gridSize: number, baseWeight: number): Float64Array {
  const scale = mask.gridSize / gridSize;
  const weights = new Float64Array(gridSize ** 2).map((_, cellIndex) => {
    const row = Math.floor((Math.floor(cellIndex / gridSize) + 0.5) * scale);
    const column = Math.floor(((cellIndex % gridSize) + 0.5) * scale);
    return mask.probabilities[row * mask.gridSize + column] ** 2 + baseWeight;
  });
  const totalWeight = weights.reduce((total, weight) => total + weight);
  return weights.map((weight) => weight / totalWeight);
}

function measureAxis(
  weights: Float64Array,
  getPosition: (cellIndex: number) => number,
): [mean: number, deviation: number] {
  const mean = weights.reduce((sum, weight, cellIndex) => sum + weight * getPosition(cellIndex), 0);
  const variance = weights.reduce(
    (sum, weight, cellIndex) => sum + weight * (getPosition(cellIndex) - mean) ** 2,
    0,
  );
  return [mean, Math.sqrt(variance)];
}

/** Measures the stone from a `mask` that covers the whole `image`. */
export function measureStoneExtent(mask: StoneMask, image: RgbImage): StoneExtent {
  const { gridSize } = mask;
  const weights = computeCellWeights(mask, gridSize, 0);
  const [centerColumn, columnDeviation] = measureAxis(weights, (cellIndex) => (cellIndex % gridSize) + 0.5);
  const [centerRow, rowDeviation] = measureAxis(
    weights,
    (cellIndex) => Math.floor(cellIndex / gridSize) + 0.5,
  );
  const cellWidth = image.width / gridSize;
  const cellHeight = image.height / gridSize;
  return {
    centerX: centerColumn * cellWidth,
    centerY: centerRow * cellHeight,
    deviationX: Math.max(MINIMUM_DEVIATION_CELLS, columnDeviation) * cellWidth,
    deviationY: Math.max(MINIMUM_DEVIATION_CELLS, rowDeviation) * cellHeight,
  };
}

function fitInterval(center: number, length: number, limit: number): [start: number, length: number] {
  const fittedLength = Math.min(limit, Math.ceil(length));
  return [Math.min(limit - fittedLength, Math.max(0, Math.round(center - fittedLength / 2))), fittedLength];
}

/** Returns the region of `image` that spans `deviationCount` standard deviations of the stone on each axis. */
export function getStoneRegion(extent: StoneExtent, deviationCount: number, image: RgbImage): Region {
  // Halfway to a square, so that scaling the region to a square distorts a long crystal less.
  const meanDeviation = Math.sqrt(extent.deviationX * extent.deviationY);
  const [left, width] = fitInterval(
    extent.centerX,
    (deviationCount * (extent.deviationX + meanDeviation)) / 2,
    image.width,
  );
  const [top, height] = fitInterval(
    extent.centerY,
    (deviationCount * (extent.deviationY + meanDeviation)) / 2,
    image.height,
  );
  return { left, top, width, height };
}
