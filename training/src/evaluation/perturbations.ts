import { createPipeline, type RgbImage } from '@lapidex/backend/analysis/rgbImage';
import type { Sharp } from 'sharp';
import { cropCenter, replaceBackground, rotateImage } from '../imageTransforms.ts';

const TABLE_COLOR = '#9a7650';

/** Returns the changed photo, or null when the change does not apply to `image`. */
type Perturbation = (image: RgbImage) => Promise<Sharp | null>;

export const PERTURBATIONS: Record<string, Perturbation> = {
  'Rotated by 8 degrees': (image) => rotateImage(image, 8),
  'Cropped by 10%': async (image) => cropCenter(image, 0.9 * image.width, 0.9 * image.height),
  'Darker by 15%': async (image) => createPipeline(image).linear(0.85),
  'Brighter by 15%': async (image) => createPipeline(image).linear(1.15),
  'Plain background replaced': (image) => replaceBackground(image, TABLE_COLOR),
  'Darkened to 15%': async (image) => createPipeline(image).linear(0.15),
  'Blurred by 1% of the long edge': async (image) =>
    createPipeline(image).blur(Math.max(image.width, image.height) / 100),
};
