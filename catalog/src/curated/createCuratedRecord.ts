import { createSlug } from '@lapidex/domain';
import { computeOccurrenceFrequency } from '../build/occurrence.ts';
import { createHomeTestFields, createMeasurementFields, type UnlinkedStone } from '../build/stoneFields.ts';
import { deriveHazards } from '../chemistry/deriveHazards.ts';
import type { CuratedStone } from './curatedStone.ts';

/** `localityCount` is Mindat's count for the stone, where it has one. */
export function createCuratedRecord(stone: CuratedStone, localityCount = 0): UnlinkedStone {
  const id = createSlug(stone.name);
  const occurrenceFrequency = computeOccurrenceFrequency(stone.prevalence, localityCount);
  const usesLocalityCount = occurrenceFrequency > computeOccurrenceFrequency(stone.prevalence, 0);
  return {
    ...stone,
    ...createMeasurementFields(stone),
    ...createHomeTestFields(stone),
    id,
    occurrenceFrequency,
    hazards: deriveHazards(stone),
    lookalikes: Object.entries(stone.lookalikes).map(([stoneId, tip]) => ({ stoneId, tip })),
    imageKey: id,
    sources: usesLocalityCount ? ['curated', 'mindat'] : ['curated'],
  };
}
