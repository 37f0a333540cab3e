import type { SourceEntry } from './parseEntry.ts';
import { readCsvSource, readJsonSource, type SourceRow } from './readSourceFile.ts';

interface WikidataItem {
  name: string;
  type: string;
  formula: string | null;
  strunz: string | null;
  mohsMin: number | null;
  mohsMax: number | null;
  densityMin: number | null;
  densityMax: number | null;
  crystalSystems: string[];
  streak: string[];
  colors: string[];
  typeLocalities: { name: string; country?: string | null }[];
}

interface Gem {
  name: string;
  hardness: string | number;
  sg: string | number;
  crystal_system: string;
  colors: string[];
  lustre: string;
  cleavage?: string;
}

export function readWikipediaInfoboxes(directory: string): SourceEntry[] {
  const infoboxes = readJsonSource<Record<string, SourceRow>>(directory, 'open/wikipedia_infobox_2024.json');
  return Object.entries(infoboxes)
    .filter(([name, infobox]) => name !== 'UNKNOWN' && !('Atomic number' in infobox))
    .map(([name, infobox]) => ({
      source: 'wikipedia',
      name,
      strunzCode: infobox['Strunz classification'],
      mohs: infobox['Mohs scale'],
      density: infobox['Specific gravity'] ?? infobox.Density,
      crystalSystem: infobox['Crystal system'],
      colors: infobox.Color ?? infobox.Colour,
      luster: infobox.Luster ?? infobox.Lustre,
      streak: infobox.Streak,
      habit: infobox['Crystal habit'],
      transparency: infobox.Diaphaneity,
      cleavage: infobox.Cleavage,
      magnetic: infobox['Other characteristics'],
      uvFluorescent:
        infobox.Ultraviolet ?? infobox['Other characteristics']?.match(/[^,;.]*fluoresc.*/i)?.[0],
      isWaterSoluble: infobox.Solubility,
    }));
}

/** The formulas of both Wikipedia snapshots are not read, because many lost their subscripts or whole terms. */
export function readWikipediaSummaries(directory: string): SourceEntry[] {
  return readCsvSource<'name'>(directory, 'open/wikipedia_infobox_summaries_2023.csv').map((row) => ({
    source: 'wikipedia',
    name: row.name,

    strunzCode: row['Strunz class'],
    mohs: row.mohs,
    density: row.gravity,
    crystalSystem: row['crystal system'],
    colors: row.color,
    luster: row.luster,
    streak: row.streak,
    habit: row.habit,
    cleavage: row.cleavage,
  }));
}

/** Wikidata also calls discredited names species, so `isSpeciesList` is for imports without the IMA list. */
export function readWikidataItems(directory: string, options: { isSpeciesList: boolean }): SourceEntry[] {
  return readJsonSource<WikidataItem[]>(directory, 'open/wikidata_species_varieties_2026.json').map(
    (item) => ({
      source: 'wikidata',
      name: item.name,
      isSpecies: options.isSpeciesList ? item.type === 'species' : undefined,
      formula: item.formula ?? undefined,
      strunzCode: item.strunz ?? undefined,
      mohs: [item.mohsMin, item.mohsMax].join('-'),
      density: [item.densityMin, item.densityMax].join('-'),
      crystalSystem: item.crystalSystems.join(),
      colors: item.colors.join(),
      streak: item.streak.join(),
      localities: item.typeLocalities
        .filter(({ name, country }) => country && name !== country && !/^Q\d+$/.test(name))
        .map(({ name, country }) => `${name}, ${country}`)
        .join('|'),
    }),
  );
}

export function readWikidataSitelinks(directory: string): SourceEntry[] {
  const fileName = 'open/wikidata_rocks_groups_sitelinks_2026.json';
  return readJsonSource<{ name: string; sitelink_count?: number }[]>(directory, fileName).map((item) => ({
    source: 'wikidata',
    name: item.name,
    sitelinkCount: item.sitelink_count?.toString(),
  }));
}

export function readGems(directory: string): SourceEntry[] {
  return readJsonSource<Gem[]>(directory, 'open/gemmology_gem_varieties.json').map((gem) => ({
    source: 'gemmology',
    name: gem.name,
    mohs: String(gem.hardness),
    density: String(gem.sg),
    crystalSystem: gem.crystal_system,
    colors: gem.colors.join(),
    luster: gem.lustre,
    cleavage: gem.cleavage,
  }));
}
