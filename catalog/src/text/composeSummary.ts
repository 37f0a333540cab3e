import type { Formation } from '@lapidex/domain';
import { compact, lowerFirst } from 'es-toolkit';
import { getElementName, listEssentialElements } from '../chemistry/elements.ts';
import { ENVIRONMENTS } from '../facts/environments.ts';
import type { Species } from '../species/species.ts';
import { describeDistribution } from './describeDistribution.ts';
import { joinWithAnd, type StoneFacts } from './wording.ts';

const MAXIMUM_ENVIRONMENT_COUNT = 2;
/** From this count on, naming two environments would misrepresent where the species usually forms. */
const MANY_ENVIRONMENTS_COUNT = 5;
const FORMATION_NOUNS: Record<Formation, string> = {
  igneous: 'igneous rocks',
  sedimentary: 'surface deposits',
  metamorphic: 'metamorphic rocks',
  hydrothermal: 'hot-water deposits',
};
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

function describeFormation({ environments }: Species, formation: Formation[]): string | undefined {
  if (!environments) return undefined;
  if (environments.length >= MANY_ENVIRONMENTS_COUNT && formation.length > 1) {
    return `It forms in many settings, including ${joinWithAnd(formation.map((type) => FORMATION_NOUNS[type]))}.`;
  }
  const phrases = environments.slice(0, MAXIMUM_ENVIRONMENT_COUNT).map((id) => ENVIRONMENTS[id].phrase);
  const remainder = environments.length > phrases.length ? ', among other settings' : '';
  return `It forms ${phrases.join(' and ')}${remainder}.`;
}

/** States what the species is made of, how it forms and where it is reported. */
export function composeSummary(species: Species, { family, formation }: StoneFacts): string {
  const sentences = [
    describeChemistry(species, family),
    describeFormation(species, formation),
    describeDistribution(species),
  ];
  return compact(sentences).join(' ');
}
