import { fileURLToPath } from 'node:url';
import { type CatalogStone, createSlug, mapTraits, type Trait, TRAIT_LABELS } from '@lapidex/domain';
import { z } from 'zod';
import { type LabelledPhoto, readCsv } from './manifest.ts';

const TRAIT_LABELS_PATH = fileURLToPath(new URL('../data/trait-labels.csv', import.meta.url));

/** The labels visible in one photo. An empty list means that the trait was not labelled. */
export type VisibleTraits = Record<Trait, string[]>;

export interface TrainingPhoto extends LabelledPhoto {
  viewFeatures: Float32Array[];
  /** The merged views. */
  features: Float32Array;
  /** The merged views of a simulated phone photo of the same stone. Only some photos have one. */
  simulatedFeatures?: Float32Array;
}

function createLabelListSchema(trait: Trait): z.ZodType<string[], string> {
  return z
    .string()
    .transform((cell) => cell.split(' ').filter(Boolean))
    .pipe(z.array(z.enum(TRAIT_LABELS[trait])));
}

/** Reads the model-labelled traits, by the photo's `file`. */
export async function readVisibleTraits(): Promise<Map<string, VisibleTraits>> {
  const rows = await readCsv(
    TRAIT_LABELS_PATH,
    z.object({ file: z.string(), ...mapTraits(createLabelListSchema) }),
  );
  return new Map(rows.map(({ file, ...visibleTraits }) => [file, visibleTraits]));
}

export function getStoneLabels(stone: CatalogStone): string[] {
  return [stone.id, ...[stone.name, ...stone.aliases].map(createSlug)];
}

/** An id wins over another stone's alias. */
export function indexStonesByLabel(stones: readonly CatalogStone[]): Map<string, CatalogStone> {
  return new Map([
    ...stones.flatMap((stone) => getStoneLabels(stone).map((label) => [label, stone] as const)),
    ...stones.map((stone) => [stone.id, stone] as const),
  ]);
}
