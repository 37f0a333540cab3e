import { MAX_PHOTO_PIXELS, PHOTO_JPEG_QUALITY_PERCENT, PHOTO_LONG_EDGE_PIXELS } from '@lapidex/domain';
import sharp, { type Metadata } from 'sharp';
import { ApiError } from '../utils/apiError.ts';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

async function readMetadata(photo: Buffer): Promise<Metadata | null> {
  try {
    return await sharp(photo, { limitInputPixels: false }).metadata();
  } catch {
    return null;
  }
}

/** Checks the format and the pixel count of `photo` without decoding its pixels. */
export async function validatePhotoHeader(photo: Buffer): Promise<void> {
  const metadata = await readMetadata(photo);
  if (!metadata || !SUPPORTED_FORMATS.includes(metadata.format)) {
    throw new ApiError('invalid_photo', 'The file is not a JPEG, PNG or WebP image.');
  }
  const { width, height } = metadata;
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'payload_too_large',
      `The photo (${width}x${height}) exceeds the limit of ${MAX_PHOTO_PIXELS} pixels.`,
    );
  }
}

/** Re-encodes `photo` as an upright JPEG. sharp copies no metadata, so the EXIF location is removed. */
export async function normalizePhoto(photo: Buffer): Promise<Buffer> {
  try {
    return await sharp(photo, { autoOrient: true, failOn: 'error' })
      .resize(PHOTO_LONG_EDGE_PIXELS, PHOTO_LONG_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: PHOTO_JPEG_QUALITY_PERCENT })
      .toBuffer();
  } catch {
    throw new ApiError('invalid_photo', 'The photo is truncated or corrupt.');
  }
}
