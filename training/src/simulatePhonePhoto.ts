import { createPipeline, renderImage, type RgbImage } from '@lapidex/backend/analysis/rgbImage';
import { replaceBackground, rotateImage } from './imageTransforms.ts';
import { type RandomSource, sampleUniform } from './random.ts';

const MAX_ROTATION_DEGREES = 20;

function sampleBackgroundColor(random: RandomSource): string {
  return `hsl(${sampleUniform(0, 360, random)}, ${sampleUniform(1, 40, random)}%, ${sampleUniform(15, 90, random)}%)`;
}

/** Gives a studio photo a random background, angle, exposure, color cast and haze. */
export async function simulatePhonePhoto(image: RgbImage, random: RandomSource): Promise<RgbImage> {
  const scene = (await replaceBackground(image, sampleBackgroundColor(random))) ?? createPipeline(image);
  const degrees = sampleUniform(-MAX_ROTATION_DEGREES, MAX_ROTATION_DEGREES, random);
  const rotatedScene = await rotateImage(await renderImage(scene), degrees);
  const exposure = sampleUniform(0.6, 1.2, random);
  const warmth = sampleUniform(-0.06, 0.12, random);
  const haze = sampleUniform(0, 20, random);
  return renderImage(
    rotatedScene.linear([exposure * (1 + warmth), exposure, exposure * (1 - warmth)], [haze, haze, haze]),
  );
}
