import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Trait } from '@lapidex/domain';
import type { LinearUnit } from './linearModel.ts';

export const DEFAULT_MODEL_PATH = fileURLToPath(new URL('../../model/photo-model.json', import.meta.url));
const INT16_MAXIMUM = 32767;
const VERSION_LENGTH = 12;

export interface TraitHead {
  /** Maps a photo's features to the trait's descriptor. */
  descriptorLayer: LinearUnit[];
  /** Maps the descriptor to one logit per label in `TRAIT_LABELS`. */
  labelLayer: LinearUnit[];
}

/** Everything that training produces. The backbone's weights are not part of it. */
export interface PhotoModel {
  locator: LinearUnit;
  stoneDetector: LinearUnit;
  heads: Record<Trait, TraitHead>;
  referenceDescriptors: Record<string, Record<Trait, string>>;
}

export interface VersionedPhotoModel extends PhotoModel {
  /** A hash of the model file. */
  version: string;
}

/** A Float32Array in the model file: base64 of 16-bit integers, to be multiplied by `scale`. */
interface QuantizedVector {
  scale: number;
  int16: string;
}

function quantizeVector(_key: string, value: unknown): unknown {
  if (!(value instanceof Float32Array)) return value;
  const scale = Math.max(...value.map(Math.abs)) / INT16_MAXIMUM;
  const integers = Int16Array.from(value, (component) => Math.round(component / scale));
  return { scale, int16: Buffer.from(integers.buffer).toString('base64') } satisfies QuantizedVector;
}

function isQuantizedVector(value: unknown): value is QuantizedVector {
  return value instanceof Object && 'int16' in value;
}

function dequantizeVector(_key: string, value: unknown): unknown {
  if (!isQuantizedVector(value)) return value;
  const integers = new Int16Array(new Uint8Array(Buffer.from(value.int16, 'base64')).buffer);
  return new Float32Array(integers).map((integer) => integer * value.scale);
}

export async function writePhotoModel(modelPath: string, model: PhotoModel): Promise<void> {
  await writeFile(modelPath, JSON.stringify(model, quantizeVector));
}

export async function readPhotoModel(modelPath: string): Promise<VersionedPhotoModel> {
  const json = await readFile(modelPath, 'utf8');
  const version = createHash('sha256').update(json).digest('hex').slice(0, VERSION_LENGTH);
  return { ...JSON.parse(json, dequantizeVector), version };
}
