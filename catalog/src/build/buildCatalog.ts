import { createSlug, type CatalogStone } from '@lapidex/domain';
import { sortBy } from 'es-toolkit';
import { createCuratedRecord } from '../curated/createCuratedRecord.ts';
import { listCuratedDisagreements } from '../curated/crossCheck.ts';
import { createSpeciesRecord } from '../species/createSpeciesRecord.ts';
import { findLookalikes } from '../species/findLookalikes.ts';
import { selectSpecies } from '../species/selectSpecies.ts';
import { createSpecies } from '../species/species.ts';
import { linkStones, listSlugs } from './linkStones.ts';
import type { CatalogInputs } from './loadCatalogInputs.ts';

const STONE_COUNT = 2500;
/** The curated ids whose spelling differs from that of the sources. */
const SOURCE_ID_BY_CURATED_ID = new Map([
  ['barite', 'baryte'],
  ['sulfur', 'sulphur'],
]);

interface BuildResult {
  /** Sorted by id. There are fewer than `STONE_COUNT` only when the facts describe too few species. */
  stones: CatalogStone[];
  curatedDisagreements: string[];
}

export function buildCatalog({ curatedStones, facts, corrections, selection }: CatalogInputs): BuildResult {
  const factsById = new Map(facts.map((mineralFacts) => [mineralFacts.id, mineralFacts]));
  const curatedEntries = curatedStones.map((stone) => {
    const id = createSlug(stone.name);
    return { stone, sourceFacts: factsById.get(SOURCE_ID_BY_CURATED_ID.get(id) ?? id) };
  });
  const curatedRecords = curatedEntries.map(({ stone, sourceFacts }) =>
    createCuratedRecord(stone, sourceFacts?.localityCount),
  );

  const candidates = facts.flatMap(
    (mineralFacts) => createSpecies(mineralFacts, corrections[mineralFacts.id]) ?? [],
  );
  const species = selectSpecies(candidates, {
    ...selection,
    curatedSlugs: new Set(curatedStones.flatMap(listSlugs)),
    speciesCount: STONE_COUNT - curatedStones.length,
  });
  const curatedMinerals = curatedRecords.filter(({ stoneType }) => stoneType === 'mineral');
  const speciesRecords = species
    .map(createSpeciesRecord)
    .map((record) => ({ ...record, lookalikes: findLookalikes(record, curatedMinerals) }));

  return {
    stones: linkStones(sortBy([...curatedRecords, ...speciesRecords], ['id'])),
    curatedDisagreements: curatedEntries.flatMap(({ stone, sourceFacts }) =>
      sourceFacts ? listCuratedDisagreements(stone, sourceFacts) : [],
    ),
  };
}
