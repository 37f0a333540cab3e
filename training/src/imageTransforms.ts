import {
  createPipeline,
  cropToSquare,
  getFullRegion,
  renderImage,
  type RgbImage,
} from '@lapidex/backend/analysis/rgbImage';
import sharp, { type Sharp } from 'sharp';
import { SCENE_SIZE } from './locator/maskedScenes.ts';
import { segmentPlainBackground } from './locator/plainBackground.ts';

export function cropCenter(image: RgbImage, width: number, height: number): Sharp {
  return createPipeline(image).extract({
    left: Math.floor((image.width - width) / 2),
    top: Math.floor((image.height - height) / 2),
    width: Math.floor(width),
    height: Math.floor(height),
  });
}

export async function rotateImage(image: RgbImage, degrees: number): Promise<Sharp> {
  const margin = Math.ceil(Math.max(image.width, image.height) / 4);
  const paddedImage = await renderImage(
    createPipeline(image).extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      extendWith: 'mirror',
    }),
  );
  return cropCenter(
    await renderImage(createPipeline(paddedImage).rotate(degrees)),
    image.width,
    image.height,
  );
}

/** Returns null when `image` has no plain background. */
export async function replaceBackground(image: RgbImage, background: string): Promise<Sharp | null> {
  const { width, height } = image;
  const isStone = segmentPlainBackground(await cropToSquare(image, getFullRegion(image), SCENE_SIZE));
  if (!isStone) return null;
  const alpha = await sharp(
    isStone.map((value) => value * 255),
    { raw: { width: SCENE_SIZE, height: SCENE_SIZE, channels: 1 } },
  )
    .resize(width, height, { fit: 'fill' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const cutout = await createPipeline(image)
    .joinChannel(alpha, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
  return sharp(cutout).flatten({ background });
}
