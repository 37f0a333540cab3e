import { uniq } from 'es-toolkit';
import { ENVIRONMENT_IDS, ENVIRONMENTS, type EnvironmentId } from '../facts/environments.ts';

const MAXIMUM_LOCALITY_COUNT = 4;
/** Entries of the locality export that are not a region or a country on Earth. */
const NON_TERRITORY_PATTERN =
  /Meteorite|Moon|\bMars\b|Outer Space|Pluto|\bIo\b|Ocean|\bSea$|Gulf$|North Africa|South America|Scandinavia|[/&?]|unknown|unnamed/i;
const ADMINISTRATIVE_SUFFIX_PATTERN =
  /(?<!(?:ern|ian|Central|Capital|North|South|East|West|Metropolitan))(?: Autonomous)? (?:Province|Region|Prefecture|Department|Governorate)(?=,)/;

/** Maps the numbered paragenetic modes in `text`, such as "PM34", to environments. */
export function parseEnvironments(text: string): EnvironmentId[] {
  const modes = [...text.matchAll(/PM(\d+)/g)].map((match) => Number(match[1]));
  return ENVIRONMENT_IDS.filter((id) => ENVIRONMENTS[id].modes.some((mode) => modes.includes(mode)));
}

/** Parses a list such as "Utah, USA=21|Erongo Region, Namibia=17" into names, in the same order. */
export function parseLocalities(text: string): string[] {
  const localities = text
    .split('|')
    .map((entry) => entry.replace(/=\d+$|\s*\([^)]*\)/g, '').replace(ADMINISTRATIVE_SUFFIX_PATTERN, ''))
    .map((locality) => locality.replace(' Co.,', ' County,').replace(/\s+/g, ' ').trim())
    .filter((locality) => locality !== '' && !NON_TERRITORY_PATTERN.test(locality));
  return uniq(localities).slice(0, MAXIMUM_LOCALITY_COUNT);
}
