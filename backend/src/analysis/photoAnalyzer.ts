import type { ObservedTraits, Trait } from '@lapidex/domain';
import { Piscina } from 'piscina';
import './disableTelemetry.ts';
import { DEFAULT_MODEL_PATH, readPhotoModel } from './photoModel.ts';
import { CHANNEL_COUNT, decodePhoto, type RgbImage } from './rgbImage.ts';

const WARM_UP_IMAGE: RgbImage = { pixels: new Uint8Array(CHANNEL_COUNT), width: 1, height: 1 };

export interface PhotoAnalyzer {
  modelVersion: string;
  /** The encoded reference descriptors, by stone id. */
  referenceDescriptors: Record<string, Record<Trait, string>>;
  /** Reads the traits of one stone from its `photos`. Rejects with `InvalidPhotoError` for an undecodable photo. */
  analyzePhotos(photos: readonly Buffer[]): Promise<ObservedTraits>;
}

/** Loads the model into a worker thread, because onnxruntime blocks its caller. An idle worker lets the process exit. */
export async function createPhotoAnalyzer(modelPath: string = DEFAULT_MODEL_PATH): Promise<PhotoAnalyzer> {
  const model = await readPhotoModel(modelPath);
  const workerPool = new Piscina<RgbImage[], ObservedTraits>({
    filename: new URL('analysisWorker.ts', import.meta.url).href,
    execArgv: ['--import', new URL('registerTsx.mjs', import.meta.url).href],
    workerData: model,
    minThreads: 1,
    maxThreads: 1,
  });
  await workerPool.run([WARM_UP_IMAGE]);

  return {
    modelVersion: model.version,
    referenceDescriptors: model.referenceDescriptors,
    async analyzePhotos(photos) {
      return workerPool.run(await Promise.all(photos.map(decodePhoto)));
    },
  };
}
