import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../utils/apiError.ts';
import { computeSha256 } from '../utils/sha256.ts';
import { normalizePhoto } from './photo.service.ts';

/** Returns the photo's key. It is derived from the content, so a retried upload stores no second copy. */
export async function storePhoto(
  { database, limits, getCurrentTime }: Dependencies,
  userId: string,
  photo: Buffer,
): Promise<string> {
  const content = await normalizePhoto(photo);
  const key = computeSha256(userId, content);
  const now = getCurrentTime();

  await database.runExclusive([userId], async ({ media }) => {
    const storedKeys = await media.markUsed(userId, [key], now);
    if (storedKeys.includes(key)) return;
    if ((await media.getTotalBytes(userId)) + content.length > limits.mediaBytesPerUser) {
      throw new ApiError('storage_limit_exceeded', 'Your account has no room for more photos.');
    }
    await media.insertMedia({ userId, key, content, lastUsedAt: now });
  });
  return key;
}

/** Another user's key gets the same 404 as an unknown key. */
export async function loadPhoto({ database }: Dependencies, userId: string, key: string): Promise<Buffer> {
  const media = await database.models.media.findMedia(userId, key);
  if (!media) throw new ApiError('not_found', 'The account has no photo with this key.');
  return media.content;
}
