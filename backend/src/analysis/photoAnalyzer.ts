import type { ObservedTraits, Trait } from '@lapidex/domain';

export interface PhotoAnalyzer {
  modelVersion: string;
  /** The encoded reference descriptors, by stone id. */
  referenceDescriptors: Record<string, Record<Trait, string>>;
  /** Reads the traits of one stone from its `photos`. Rejects with `InvalidPhotoError` for an undecodable photo. */
  analyzePhotos(photos: readonly Buffer[]): Promise<ObservedTraits>;
}
