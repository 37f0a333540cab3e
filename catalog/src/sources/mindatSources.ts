import { foldText } from '@lapidex/domain';
import type { SourceEntry } from './parseEntry.ts';
import { readCsvSource, readJsonSource, type SourceRow } from './readSourceFile.ts';

type SpeciesRow = SourceRow<'Mineral Name' | 'Mineral Name (plain)'>;

function readSpeciesRows(directory: string): SpeciesRow[] {
  return readCsvSource(directory, 'mindat/ima_mindat_species_2026.csv');
}

/** Returns the ASCII spelling of a name with a letter such as "ø", which `createSlug` would drop. */
function getSpeciesName(row: SpeciesRow): string {
  return /^[ -~]+$/.test(foldText(row['Mineral Name'])) ? row['Mineral Name'] : row['Mineral Name (plain)'];
}

/** Reads the columns of the species file that come from the IMA list. */
export function readImaList(directory: string): SourceEntry[] {
  return readSpeciesRows(directory).map((row) => ({
    source: 'rruff',
    name: getSpeciesName(row),
    isSpecies: true,
    formula: row['IMA Chemistry (HTML)'],
    environments: row['Paragenetic Modes'],
  }));
}

/** Reads the Mindat columns of the species file. Its measured density is the minimum of the range. */
export function readMindatSpecies(directory: string): SourceEntry[] {
  const fileName = 'mindat/mindat_density_ranges_2025.json';
  const densityRanges = readJsonSource<{ id: number; densmax: number }[]>(directory, fileName);
  const maximumDensityById = new Map(densityRanges.map(({ id, densmax }) => [id, densmax]));
  return readSpeciesRows(directory).map((row) => {
    const maximumDensity = maximumDensityById.get(Number(row['Mindat ID']));
    const strunzDivision = `${row['Mindat Strunz 10 Subclass']}${row['Mindat Strunz 10 Division']}`;
    return {
      source: 'mindat',
      name: getSpeciesName(row),
      formula: row['Mindat Formula'],
      strunzCode: [row['Mindat Strunz 10 Class'], strunzDivision, row['Mindat Strunz 10 Group']].join('.'),
      mohs: [row['Mindat Hardness Minimum'], row['Mindat Hardness Maximum']].join('-'),
      density: [row['Mindat Measured Density'], maximumDensity].filter(Boolean).join('-'),
      calculatedDensity: row['Mindat Calculated Density'],
      crystalSystem: row['Mindat Crystal System'],
      colors: row['Mindat Colour'],
      luster: row['Mindat Lustre Type'] || row['Mindat Lustre'],
      streak: row['Mindat Streak'],
      transparency: row['Mindat Diapheny'],
      cleavage: row['Mindat Cleavage Type'],
      magnetic: row['Mindat Magnetism'],
    };
  });
}

export function readMindatPages(directory: string): SourceEntry[] {
  type Page = Partial<Record<string, string | string[]>>;
  const pages = readJsonSource<Record<string, Page>>(directory, 'mindat/mindat_pages_habit_uv_2021.json');
  return Object.entries(pages).map(([name, page]) => ({
    source: 'mindat',
    name,
    habit: [page.Morphology].flat().join(';'),
    uvFluorescent: [page['In UV light']].flat().join(';'),
  }));
}

export function readLocalityCounts(directory: string): SourceEntry[] {
  return readCsvSource<'name'>(directory, 'mindat/mindat_locality_counts_2019.csv').map((row) => ({
    source: 'mindat',
    name: row.name,
    localityCount: row.locality_count,
    localities: row.top_regions,
    countries: row.top_countries,
  }));
}
