import { catalogStoneSchema } from '@lapidex/domain';
import { z } from 'zod';
import { classifyCompound, type Compound } from '../chemistry/classifyCompound.ts';
import { mineralFactsSchema, mineralPropertiesSchema, type MineralFacts } from '../facts/mineralFacts.ts';

const { shape } = catalogStoneSchema;

/** One entry of `data/species-corrections.yaml`. Its values replace the imported ones. */
export const correctionSchema = z.strictObject({
  ...mineralPropertiesSchema.shape,
  aliases: shape.aliases.optional(),
  parentId: shape.parentId.optional(),
  family: shape.family.optional(),
  /** The hazards that the formula does not show. */
  hazards: shape.hazards.optional(),
});
export type Correction = z.infer<typeof correctionSchema>;

const completeFactsSchema = z.object({ ...mineralFactsSchema.shape, ...correctionSchema.shape }).required({
  formula: true,
  strunzCode: true,
  mohs: true,
  density: true,
  crystalSystem: true,
  colors: true,
  luster: true,
});

/** A mineral with every fact that a record of the second tier needs. */
export type Species = z.infer<typeof completeFactsSchema> & { compound: Compound };

/** Returns undefined when a required fact is missing, or disputed and not settled by `correction`. */
export function createSpecies(facts: MineralFacts, correction: Correction = {}): Species | undefined {
  const isDisputed = facts.disputedProperties.some((property) => !(property in correction));
  const { data: completeFacts } = completeFactsSchema.safeParse({ ...facts, ...correction });
  if (isDisputed || !completeFacts) return undefined;
  const compound = classifyCompound(completeFacts.formula, completeFacts.strunzCode);
  return compound && { ...completeFacts, compound };
}

/** Removes the suffix that names a dominant element or a polytype: "Xenotime-(Y)" gives "Xenotime". */
export function getRootName(name: string): string {
  return name.replace(/-(?:\(.+\)|[A-Z0-9][^-]{0,5})$/, '');
}
