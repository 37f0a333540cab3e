import { z } from 'zod';
import { COLORS, LUSTERS, OBSERVED_HABITS, TEXTURES } from '../catalog/vocabulary.ts';

export const TRAITS = ['color', 'luster', 'habit', 'texture'] as const;
export type Trait = (typeof TRAITS)[number];

export const TRAIT_LABELS = { color: COLORS, luster: LUSTERS, habit: OBSERVED_HABITS, texture: TEXTURES };

/** Builds a record that has the result of `getValue` for each trait. */
export function mapTraits<Value>(getValue: (trait: Trait) => Value): Record<Trait, Value> {
  return {
    color: getValue('color'),
    luster: getValue('luster'),
    habit: getValue('habit'),
    texture: getValue('texture'),
  };
}

/** Below this `confidence`, the result says that the stone could not be read well. */
export const LOW_CONFIDENCE_THRESHOLD = 0.4;

const confidenceSchema = z.number().min(0).max(1);

/** What the model measured for one trait. The trait's label is read from `descriptor`. */
const traitMeasurementSchema = z.object({
  confidence: confidenceSchema,
  descriptor: z.array(z.number()),
  /** One probability per label, in the order of `TRAIT_LABELS`. */
  labelProbabilities: z.array(confidenceSchema).optional(),
});

/** A skipped trait is null, or an empty list for `color`. `POST /scan` never skips a trait. */
export const observedTraitsSchema = z.object({
  color: z.array(z.enum(COLORS)),
  luster: z.enum(LUSTERS).nullable(),
  habit: z.enum(OBSERVED_HABITS).nullable(),
  texture: z.enum(TEXTURES).nullable(),
  confidence: confidenceSchema,
  /** A trait that the user entered or corrected has no measurement. */
  measurements: z.partialRecord(z.enum(TRAITS), traitMeasurementSchema),
  /** Null when no photo was analyzed. */
  modelVersion: z.string().nullable(),
});
export type ObservedTraits = z.infer<typeof observedTraitsSchema>;
