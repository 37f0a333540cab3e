import type { Backbone } from '@lapidex/backend/analysis/backbone';
import type { LinearUnit } from '@lapidex/backend/analysis/linearModel';
import { getCellFeatures } from '@lapidex/backend/analysis/stoneMask';
import { type LabelledPhoto, readImage } from '../manifest.ts';
import { fitLogisticModel, type LogisticExample } from '../numeric/fitLogisticModel.ts';
import { createRandomSource, createShuffledCopy } from '../random.ts';
import { createMaskedScene, type MaskedScene, SCENE_SIZE } from './maskedScenes.ts';

const SCENE_COUNT = 1400;

/** Returns the share of stone pixels in each grid cell, or NaN for a cell with an unknown pixel. */
function computeCellTargets({ isStone }: MaskedScene, gridSize: number): Float32Array {
  const cellSize = SCENE_SIZE / gridSize;
  const targets = new Float32Array(gridSize ** 2);
  for (let pixelIndex = 0; pixelIndex < isStone.length; pixelIndex++) {
    const row = Math.floor(pixelIndex / SCENE_SIZE / cellSize);
    const column = Math.floor((pixelIndex % SCENE_SIZE) / cellSize);
    targets[row * gridSize + column] += isStone[pixelIndex] / cellSize ** 2;
  }
  return targets;
}

/** Trains the classifier that tells the grid cells of a stone from those of its background. */
export async function trainLocator(
  backbone: Backbone,
  photos: readonly LabelledPhoto[],
): Promise<LinearUnit> {
  const random = createRandomSource('locator');
  const stonePhotos = createShuffledCopy(
    photos.filter(({ isStone }) => isStone),
    random,
  ).slice(0, SCENE_COUNT);
  const nonStonePhotos = photos.filter(({ isStone }) => !isStone);
  const examples: LogisticExample[] = [];
  for (const [sceneIndex, stonePhoto] of stonePhotos.entries()) {
    const nonStonePhoto = nonStonePhotos[sceneIndex % nonStonePhotos.length];
    const scene = await createMaskedScene(
      await readImage(stonePhoto),
      await readImage(nonStonePhoto),
      random,
    );
    const cellFeatures = getCellFeatures(await backbone.computeFeatureMaps(scene.image));
    computeCellTargets(scene, Math.sqrt(cellFeatures.length)).forEach((target, cellIndex) => {
      if (!Number.isNaN(target)) examples.push({ features: cellFeatures[cellIndex], target });
    });
  }
  return fitLogisticModel(examples, { epochCount: 5, learningRate: 0.003, weightDecay: 0.5 });
}
