import type { Species } from '../species/species.ts';
import { joinWithAnd } from './wording.ts';

const MAXIMUM_COUNTRY_COUNT = 3;
const FEW_LOCALITIES_COUNT = 10;
/** Below this count, the order of the countries is mostly ties. */
const RANKED_LOCALITIES_COUNT = 50;
const COUNTRY_PHRASES: Partial<Record<string, string>> = {
  USA: 'the United States',
  UK: 'the United Kingdom',
  'DR Congo': 'the Democratic Republic of the Congo',
};
const COUNTRY_WITH_ARTICLE_PATTERN = /Republic|Islands$|Emirates|Netherlands|Philippines|Bahamas|Seychelles/;

function formatCountry(country: string): string {
  return (
    COUNTRY_PHRASES[country] ?? (COUNTRY_WITH_ARTICLE_PATTERN.test(country) ? `the ${country}` : country)
  );
}

/** Rounds down to one significant digit, so that the statement stays true as localities are added. */
function formatLowerBound(count: number): string {
  const magnitude = 10 ** (String(count).length - 1);
  return (Math.floor(count / magnitude) * magnitude).toLocaleString('en-US');
}

export function describeDistribution({ localityCount, countries, localities }: Species): string | undefined {
  if (!localityCount || !countries) return undefined;
  const territories = countries.map((country) =>
    country === 'Denmark' && localities?.includes('Greenland, Denmark') ? 'Greenland' : country,
  );
  const countryNames = joinWithAnd(territories.slice(0, MAXIMUM_COUNTRY_COUNT).map(formatCountry));
  if (localityCount < FEW_LOCALITIES_COUNT) {
    return `It has been found in only a few places, with reports from ${countryNames}.`;
  }
  const preposition = localityCount < RANKED_LOCALITIES_COUNT ? 'including sites in' : 'most often in';
  return `It has been reported from at least ${formatLowerBound(localityCount)} places, ${preposition} ${countryNames}.`;
}
