import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { deserialize, serialize } from 'node:v8';
import { createBackbone } from '@lapidex/backend/analysis/backbone';
import type { LinearUnit } from '@lapidex/backend/analysis/linearModel';
import { extractFeatures } from '@lapidex/backend/analysis/photoFeatures';
import { decodePhoto } from '@lapidex/backend/analysis/rgbImage';
import type { TrainingPhoto } from './dataset.ts';
import { trainLocator } from './locator/trainLocator.ts';
import type { LabelledPhoto } from './manifest.ts';

/** Delete this directory after a change to the locator's training or to `extractFeatures`. */
const CACHE_DIRECTORY = fileURLToPath(new URL('../.cache/features', import.meta.url));
const PROGRESS_INTERVAL = 1000;

function computeHash(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

async function readThroughCache<Value>(
  cachePath: string,
  computeValue: () => Promise<Value>,
): Promise<Value> {
  if (existsSync(cachePath)) return deserialize(await readFile(cachePath));
  const value = await computeValue();
  await writeFile(`${cachePath}.partial`, serialize(value));
  await rename(`${cachePath}.partial`, cachePath);
  return value;
}

/** Trains the locator on `photos`, then extracts their features with it. An interrupted run resumes. */
export async function extractTrainingFeatures(
  photos: readonly LabelledPhoto[],
): Promise<{ locator: LinearUnit; trainingPhotos: TrainingPhoto[] }> {
  const directory = path.join(CACHE_DIRECTORY, computeHash(photos.map(({ file }) => file).join()));
  await mkdir(directory, { recursive: true });
  const backbone = await createBackbone();
  const locator = await readThroughCache(path.join(directory, 'locator'), () =>
    trainLocator(backbone, photos),
  );
  const trainingPhotos: TrainingPhoto[] = [];
  for (const photo of photos) {
    const bytes = await readFile(photo.absolutePath);
    const viewFeatures = await readThroughCache(
      path.join(directory, computeHash(bytes)),
      async () => (await extractFeatures({ backbone, locator }, await decodePhoto(bytes))).viewFeatures,
    );
    trainingPhotos.push({ ...photo, viewFeatures });
    if (trainingPhotos.length % PROGRESS_INTERVAL === 0)
      console.info(`Features: ${trainingPhotos.length} of ${photos.length} photos`);
  }
  return { locator, trainingPhotos };
}
