import { SCENE_VIEW } from '@lapidex/backend/analysis/photoFeatures';
import {
  CHANNEL_COUNT,
  cropToSquare,
  getFullRegion,
  type RgbImage,
} from '@lapidex/backend/analysis/rgbImage';
import { type RandomSource, sampleUniform } from '../random.ts';
import { segmentPlainBackground } from './plainBackground.ts';

export const SCENE_SIZE = SCENE_VIEW.size;
const CENTER_RADIUS_PIXELS = 0.2 * SCENE_SIZE;
const UNCHANGED_SCENE_SHARE = 0.3;
const CLUTTERED_BACKGROUND_SHARE = 0.75;

/** A training image for the locator. `isStone` is 1 or 0 per pixel, or NaN where that is unknown. */
export interface MaskedScene {
  image: RgbImage;
  isStone: ArrayLike<number>;
}

/** Where the background is cluttered or absent, only the center of a photo is known to show stone. */
const CENTER_MASK = Float32Array.from({ length: SCENE_SIZE ** 2 }, (_, pixelIndex) => {
  const distance = Math.hypot(
    (pixelIndex % SCENE_SIZE) - SCENE_SIZE / 2,
    pixelIndex / SCENE_SIZE - SCENE_SIZE / 2,
  );
  return distance < CENTER_RADIUS_PIXELS ? 1 : NaN;
});

function cropRandomly(image: RgbImage, random: RandomSource): Promise<RgbImage> {
  const size = Math.ceil(Math.min(image.width, image.height) * sampleUniform(0.3, 1, random));
  const left = Math.floor(random() * (image.width - size));
  const top = Math.floor(random() * (image.height - size));
  return cropToSquare(image, { left, top, width: size, height: size }, SCENE_SIZE);
}

/** Copies the stone of `scene` onto `background` at a random position and scale. */
async function pasteStone(
  scene: MaskedScene,
  background: RgbImage,
  random: RandomSource,
): Promise<MaskedScene> {
  const scale = sampleUniform(0.3, 1, random);
  const size = Math.floor(SCENE_SIZE * scale);
  const stone = await cropToSquare(scene.image, getFullRegion(scene.image), size);
  const left = Math.floor(random() * (SCENE_SIZE - size));
  const top = Math.floor(random() * (SCENE_SIZE - size));
  const pixels = Uint8Array.from(background.pixels);
  const isStone = new Uint8Array(SCENE_SIZE ** 2);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      if (!scene.isStone[Math.floor(row / scale) * SCENE_SIZE + Math.floor(column / scale)]) continue;
      const sourceOffset = (row * size + column) * CHANNEL_COUNT;
      const targetIndex = (top + row) * SCENE_SIZE + left + column;
      pixels.set(
        stone.pixels.subarray(sourceOffset, sourceOffset + CHANNEL_COUNT),
        targetIndex * CHANNEL_COUNT,
      );
      isStone[targetIndex] = 1;
    }
  }
  return { image: { ...background, pixels }, isStone };
}

/** Derives a scene with a known stone mask from `stoneImage`, often with `nonStoneImage` as its background. */
export async function createMaskedScene(
  stoneImage: RgbImage,
  nonStoneImage: RgbImage,
  random: RandomSource,
): Promise<MaskedScene> {
  const image = await cropToSquare(stoneImage, getFullRegion(stoneImage), SCENE_SIZE);
  const isStone = segmentPlainBackground(image);
  if (!isStone) return { image, isStone: CENTER_MASK };
  if (random() < UNCHANGED_SCENE_SHARE) return { image, isStone };
  const background =
    random() < CLUTTERED_BACKGROUND_SHARE
      ? await cropRandomly(nonStoneImage, random)
      : await cropToSquare(image, { left: 0, top: 0, width: 1, height: 1 }, SCENE_SIZE);
  return pasteStone({ image, isStone }, background, random);
}
