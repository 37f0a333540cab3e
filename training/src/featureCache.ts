import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { deserialize, serialize } from 'node:v8';
import { createBackbone } from '@lapidex/backend/analysis/backbone';
import type { LinearUnit } from '@lapidex/backend/analysis/linearModel';
import { extractFeatures, type FeatureExtractor, mergeViews } from '@lapidex/backend/analysis/photoFeatures';
import { decodePhoto } from '@lapidex/backend/analysis/rgbImage';
import type { TrainingPhoto } from './dataset.ts';
import { trainLocator } from './locator/trainLocator.ts';
import type { LabelledPhoto } from './manifest.ts';
import { createRandomSource } from './random.ts';
import { simulatePhonePhoto } from './simulatePhonePhoto.ts';

/** Delete this directory after a change to `trainLocator`, `extractFeatures` or `simulatePhonePhoto`. */
const CACHE_DIRECTORY = fileURLToPath(new URL('../.cache/features', import.meta.url));
const PROGRESS_INTERVAL = 1000;
const SIMULATION_INTERVAL = 8;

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

async function extractPhoto(
  extractor: FeatureExtractor,
  directory: string,
  photo: LabelledPhoto,
  shouldSimulate: boolean,
): Promise<TrainingPhoto> {
  const bytes = await readFile(photo.absolutePath);
  const cachePath = path.join(directory, computeHash(bytes));
  const viewFeatures = await readThroughCache(
    cachePath,
    async () => (await extractFeatures(extractor, await decodePhoto(bytes))).viewFeatures,
  );
  const trainingPhoto = { ...photo, viewFeatures, features: mergeViews(viewFeatures) };
  if (!shouldSimulate) return trainingPhoto;

  const simulatedFeatures = await readThroughCache(`${cachePath}-simulated`, async () => {
    const image = await simulatePhonePhoto(await decodePhoto(bytes), createRandomSource(photo.file));
    return mergeViews((await extractFeatures(extractor, image)).viewFeatures);
  });
  return { ...trainingPhoto, simulatedFeatures };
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
  for (const [photoIndex, photo] of photos.entries()) {
    trainingPhotos.push(
      await extractPhoto({ backbone, locator }, directory, photo, photoIndex % SIMULATION_INTERVAL === 0),
    );
    if (trainingPhotos.length % PROGRESS_INTERVAL === 0)
      console.info(`Features: ${trainingPhotos.length} of ${photos.length} photos`);
  }
  return { locator, trainingPhotos };
}
