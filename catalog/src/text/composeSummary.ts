import { compact, lowerFirst } from 'es-toolkit';
import { getElementName, listEssentialElements } from '../chemistry/elements.ts';
import { ENVIRONMENTS } from '../facts/environments.ts';
import type { Species } from '../species/species.ts';
import { joinWithAnd } from './wording.ts';

const MAXIMUM_ENVIRONMENT_COUNT = 2;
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
/** The nonmetals worth naming beside the main anion, each with the kinds of compound that already imply it. */
const NOTABLE_NONMETALS = {
  Si: /silic/,
  B: /borate/,
  C: /carb|organic/,
  P: /phosph/,
  S: /sulf/,
  Cl: /chloride/,
  F: /fluoride/,
};

/** Returns a noun phrase such as "a water-bearing arsenate of copper and zinc". */
function describeCompound({ compound: { kind, cations }, formula }: Species): string {
  const cationNames = joinWithAnd(cations.map(getElementName));
  if (kind === 'silica') return 'a form of silica, the compound of silicon and oxygen that also makes quartz';
  if (kind === 'element')
    return `a native element: ${cationNames} as found in nature, uncombined with any other`;
  if (kind === 'alloy') return `a natural alloy of ${cationNames}`;

  const noun = /(?<!,)H₂O(?!,)/.test(formula) ? `water-bearing ${kind}` : kind;
  const article = /^[aeiou]/.test(noun) ? 'an' : 'a';
  const elements = listEssentialElements(formula);
  const nonmetalNames = joinWithAnd(
    Object.entries(NOTABLE_NONMETALS)
      .filter(([symbol, impliedKinds]) => elements.includes(symbol) && !impliedKinds.test(kind))
      .map(([symbol]) => getElementName(symbol)),
  );
  const components = compact([cationNames, nonmetalNames]).join(' that also contains ');
  return components
    ? `${article} ${noun} of ${components}`
    : `a compound of ${joinWithAnd(elements.map(getElementName))}`;
}

function describeChemistry(species: Species, family: string): string {
  const subject = family.endsWith(' family')
    ? `${species.name}, a member of the ${lowerFirst(family)},`
    : species.name;
  return `${subject} is ${describeCompound(species)}.`;
}

function describeFormation({ environments }: Species): string | undefined {
  if (!environments) return undefined;
  const phrases = environments.slice(0, MAXIMUM_ENVIRONMENT_COUNT).map((id) => ENVIRONMENTS[id].phrase);
  const remainder = environments.length > phrases.length ? ', among other settings' : '';
  return `It forms ${phrases.join(' and ')}${remainder}.`;
}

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

function describeDistribution({ localityCount, countries }: Species): string | undefined {
  if (!localityCount || !countries) return undefined;
  const countryNames = joinWithAnd(countries.slice(0, MAXIMUM_COUNTRY_COUNT).map(formatCountry));
  if (localityCount < FEW_LOCALITIES_COUNT) {
    return `It has been found in only a few places, with reports from ${countryNames}.`;
  }
  const preposition = localityCount < RANKED_LOCALITIES_COUNT ? 'including sites in' : 'most often in';
  return `It has been reported from at least ${formatLowerBound(localityCount)} places, ${preposition} ${countryNames}.`;
}

/** States what the species is made of, how it forms and where it is reported. */
export function composeSummary(species: Species, family: string): string {
  const sentences = [
    describeChemistry(species, family),
    describeFormation(species),
    describeDistribution(species),
  ];
  return compact(sentences).join(' ');
}
