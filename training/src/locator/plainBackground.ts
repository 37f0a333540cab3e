import { CHANNEL_COUNT, type RgbImage } from '@lapidex/backend/analysis/rgbImage';
import { extent, range } from 'd3-array';

/** The largest difference in any channel between neighboring pixels of a plain background. */
const MAX_BACKGROUND_STEP = 3;
const MIN_STONE_AREA_SHARE = 0.12;
const MAX_STONE_AREA_SHARE = 0.72;
const MIN_BOUNDING_BOX_FILL = 0.6;

function measureStep({ pixels }: RgbImage, firstIndex: number, secondIndex: number): number {
  let step = 0;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    step = Math.max(
      step,
      Math.abs(pixels[firstIndex * CHANNEL_COUNT + channel] - pixels[secondIndex * CHANNEL_COUNT + channel]),
    );
  }
  return step;
}

function getNeighborIndexes({ width, height }: RgbImage, pixelIndex: number): number[] {
  const neighborIndexes: number[] = [];
  if (pixelIndex % width > 0) neighborIndexes.push(pixelIndex - 1);
  if (pixelIndex % width < width - 1) neighborIndexes.push(pixelIndex + 1);
  if (pixelIndex >= width) neighborIndexes.push(pixelIndex - width);
  if (pixelIndex < width * (height - 1)) neighborIndexes.push(pixelIndex + width);
  return neighborIndexes;
}

function isCompactObject(isStone: Uint8Array, { width, height }: RgbImage): boolean {
  const stoneIndexes = range(isStone.length).filter((pixelIndex) => isStone[pixelIndex]);
  const [left = 0, right = 0] = extent(stoneIndexes, (pixelIndex) => pixelIndex % width);
  const [top = 0, bottom = 0] = extent(stoneIndexes, (pixelIndex) => Math.floor(pixelIndex / width));
  const areaShare = stoneIndexes.length / (width * height);
  const boundingBoxFill = stoneIndexes.length / ((right - left + 1) * (bottom - top + 1));
  return (
    areaShare > MIN_STONE_AREA_SHARE &&
    areaShare < MAX_STONE_AREA_SHARE &&
    boundingBoxFill > MIN_BOUNDING_BOX_FILL
  );
}

/**
 * Flood-fills the smooth area from the corners of `image`. Returns 1 for each stone pixel and 0 for each
 * background pixel, or null when the photo does not show one object on a plain background.
 */
export function segmentPlainBackground(image: RgbImage): Uint8Array | null {
  const pixelCount = image.width * image.height;
  const isStone = new Uint8Array(pixelCount).fill(1);
  const queue = [0, image.width - 1, pixelCount - image.width, pixelCount - 1];
  for (const pixelIndex of queue) {
    const neighborIndexes = getNeighborIndexes(image, pixelIndex);
    if (
      neighborIndexes.some(
        (neighborIndex) => measureStep(image, pixelIndex, neighborIndex) > MAX_BACKGROUND_STEP,
      )
    )
      continue;
    for (const neighborIndex of neighborIndexes) {
      if (isStone[neighborIndex]) queue.push(neighborIndex);
      isStone[neighborIndex] = 0;
    }
  }
  return isCompactObject(isStone, image) ? isStone : null;
}
