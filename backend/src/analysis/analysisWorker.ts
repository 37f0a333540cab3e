import type { ObservedTraits } from '@lapidex/domain';
import { Piscina } from 'piscina';
import { analyzeImages } from './analyzeImages.ts';
import { createBackbone } from './backbone.ts';
import type { VersionedPhotoModel } from './photoModel.ts';
import type { RgbImage } from './rgbImage.ts';

const model: VersionedPhotoModel = Piscina.workerData;
const backbone = await createBackbone();

export default function runAnalysis(images: RgbImage[]): Promise<ObservedTraits> {
  return analyzeImages(backbone, model, images);
}
