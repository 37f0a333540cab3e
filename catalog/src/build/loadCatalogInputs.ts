import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { stoneIdSchema } from '@lapidex/domain';
import { z } from 'zod';
import { curatedStoneSchema, type CuratedStone } from '../curated/curatedStone.ts';
import { mineralFactsSchema, type MineralFacts } from '../facts/mineralFacts.ts';
import { CORRECTIONS_PATH, CURATED_DIRECTORY, FACTS_PATH, SELECTION_PATH } from '../paths.ts';
import { readYamlFile } from '../readYamlFile.ts';
import { selectionSchema, type Selection } from '../species/selectSpecies.ts';
import { correctionSchema, type Correction } from '../species/species.ts';

export interface CatalogInputs {
  curatedStones: CuratedStone[];
  facts: MineralFacts[];
  corrections: Record<string, Correction>;
  selection: Selection;
}

/** Reads and validates the files in `data/` that the build merges. */
export function loadCatalogInputs(): CatalogInputs {
  const curatedFileNames = readdirSync(CURATED_DIRECTORY).filter((fileName) => fileName.endsWith('.yaml'));
  return {
    curatedStones: curatedFileNames
      .sort()
      .flatMap((fileName) =>
        readYamlFile(path.join(CURATED_DIRECTORY, fileName), curatedStoneSchema.array()),
      ),
    facts: mineralFactsSchema.array().parse(JSON.parse(readFileSync(FACTS_PATH, 'utf8'))),
    corrections: readYamlFile(CORRECTIONS_PATH, z.record(stoneIdSchema, correctionSchema)),
    selection: readYamlFile(SELECTION_PATH, selectionSchema),
  };
}
