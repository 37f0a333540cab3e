import path from 'node:path';
import { IMAGE_DIRECTORY } from '@lapidex/catalog';
import sharp from 'sharp';

export const CACHE_DIRECTORY = path.join(import.meta.dirname, '../.cache');

/** Chromium's fake camera plays this file. */
export const CAMERA_FEED_PATH = path.join(CACHE_DIRECTORY, 'camera.mjpeg');

/** Returns a portrait JPEG photo of the catalog's illustration `imageKey` on a plain background. */
export function createStonePhoto(imageKey: string, background = '#5B554C'): Promise<Buffer> {
  return sharp({ create: { width: 1080, height: 1440, channels: 3, background } })
    .composite([{ input: path.join(IMAGE_DIRECTORY, `${imageKey}.webp`) }])
    .jpeg({ quality: 90 })
    .toBuffer();
}
