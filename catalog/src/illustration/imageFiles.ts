import path from 'node:path';
import sharp from 'sharp';
import { IMAGE_DIRECTORY, THUMBNAIL_DIRECTORY } from '../paths.ts';
import { LARGE_IMAGE_SIZE, THUMBNAIL_SIZE } from './imageSizes.ts';

const LARGE_ENCODING = { quality: 80, alphaQuality: 88 };
const THUMBNAIL_ENCODING = { quality: 82, alphaQuality: 76 };

/** Encodes the RGBA `pixels` as the large image and the thumbnail of `imageKey`. */
export async function writeImages(imageKey: string, pixels: Buffer): Promise<void> {
  const image = sharp(pixels, { raw: { width: LARGE_IMAGE_SIZE, height: LARGE_IMAGE_SIZE, channels: 4 } });
  const fileName = `${imageKey}.webp`;
  await Promise.all([
    image.clone().webp(LARGE_ENCODING).toFile(path.join(IMAGE_DIRECTORY, fileName)),
    image
      .clone()
      .resize(THUMBNAIL_SIZE)
      .webp(THUMBNAIL_ENCODING)
      .toFile(path.join(THUMBNAIL_DIRECTORY, fileName)),
  ]);
}
