import { FACT_SOURCES, type FactSource } from '@lapidex/domain';
import { isEqual, uniqBy } from 'es-toolkit';
import type { Range } from '../range.ts';
import type { Statement } from '../sources/parseEntry.ts';
import { isSameDensity, isSameHardness } from './agreement.ts';
import { countVotes, type Vote } from './countVotes.ts';
import {
  mineralFactsSchema,
  mineralPropertiesSchema,
  VOTED_PROPERTIES,
  type MineralFacts,
  type MineralProperties,
  type VotedProperty,
} from './mineralFacts.ts';

export interface Disagreement {
  id: string;
  property: VotedProperty;
  hasMajority: boolean;
  selected: unknown;
  votes: Vote<unknown>[];
}

interface MergeResult {
  facts: MineralFacts;
  disagreements: Disagreement[];
}

/** Returns one vote per source, since two snapshots of a source are not independent. */
function collectVotes<Property extends keyof MineralProperties>(
  statements: Statement[],
  property: Property,
): Vote<NonNullable<MineralProperties[Property]>>[] {
  const votes = statements.flatMap(({ source, properties }) => {
    const value = properties[property];
    return value === undefined ? [] : [{ source, value }];
  });
  return uniqBy(votes, ({ source }) => source);
}

/** The calculated density votes last: it checks the measured values, and stands in where there is none. */
function collectDensityVotes(statements: Statement[]): Vote<Range>[] {
  const calculatedVotes = statements.flatMap(({ source, calculatedDensity }): Vote<Range>[] =>
    calculatedDensity ? [{ source, value: calculatedDensity, isCalculated: true }] : [],
  );
  return [...collectVotes(statements, 'density'), ...calculatedVotes.slice(0, 1)];
}

/**
 * Merges the `statements` about one mineral, which are in order of preference. Hardness, density and crystal
 * system are voted on; every other property comes from the first statement that has it.
 */
export function mergeStatements(id: string, statements: Statement[]): MergeResult {
  const selectedVotes = new Map<keyof MineralProperties, Vote<unknown>>();
  for (const property of mineralPropertiesSchema.keyof().options) {
    const [preferredVote] = collectVotes(statements, property);
    if (preferredVote) selectedVotes.set(property, preferredVote);
  }

  const results = {
    mohs: countVotes(collectVotes(statements, 'mohs'), isSameHardness),
    density: countVotes(collectDensityVotes(statements), isSameDensity),
    crystalSystem: countVotes(collectVotes(statements, 'crystalSystem'), isEqual),
  };
  const disagreements: Disagreement[] = [];
  for (const property of VOTED_PROPERTIES) {
    const result = results[property];
    if (!result) continue;
    const { winner, votes, isUnanimous, hasMajority } = result;
    selectedVotes.set(property, winner);
    if (!isUnanimous) disagreements.push({ id, property, hasMajority, selected: winner.value, votes });
  }

  const nameStatement = statements.find(({ source }) => source === 'rruff') ?? statements[0];
  const usedSources: (FactSource | undefined)[] = [nameStatement, ...selectedVotes.values()].map(
    (origin) => origin?.source,
  );
  const facts = mineralFactsSchema.parse({
    id,
    name: nameStatement?.name,
    ...Object.fromEntries([...selectedVotes].map(([property, { value }]) => [property, value])),
    disputedProperties: disagreements
      .filter(({ hasMajority }) => !hasMajority)
      .map(({ property }) => property),
    sources: FACT_SOURCES.filter((source) => usedSources.includes(source)),
  });
  return { facts, disagreements };
}
