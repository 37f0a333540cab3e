import { expect, test } from 'vitest';
import type { SourceEntry } from '../sources/parseEntry.ts';
import { importFacts } from './importFacts.ts';

function createEntry(source: SourceEntry['source'], fields: Partial<SourceEntry> = {}): SourceEntry {
  return { source, name: 'Howlite', mohs: '3.5', density: '2.58', localityCount: '30', ...fields };
}

test('selects the value of the majority over that of the preferred source', () => {
  const entries = [createEntry('wikipedia', { mohs: '6.5' }), createEntry('mindat'), createEntry('wikidata')];

  const { facts } = importFacts(entries);

  expect(facts).toMatchObject([{ mohs: [3.5, 3.5], disputedProperties: [] }]);
});

test('lets the calculated density decide between two measured ones', () => {
  const entries = [
    createEntry('wikipedia', { density: '5.8' }),
    createEntry('mindat', { calculatedDensity: '2.61' }),
  ];

  const { facts } = importFacts(entries);

  expect(facts[0].density).toEqual([2.58, 2.58]);
});

test('counts two snapshots of one source as one vote', () => {
  const entries = [
    createEntry('wikipedia'),
    createEntry('wikipedia'),
    createEntry('mindat', { mohs: '6.5' }),
  ];

  const { facts } = importFacts(entries);

  expect(facts[0].disputedProperties).toEqual(['mohs']);
});

test('reports the value of each source in a disagreement', () => {
  const { disagreements } = importFacts([createEntry('wikipedia'), createEntry('mindat', { mohs: '6.5' })]);

  expect(disagreements[0].votes).toEqual([
    { source: 'wikipedia', value: [3.5, 3.5] },
    { source: 'mindat', value: [6.5, 6.5] },
  ]);
});

test('lists only the sources that supplied a value', () => {
  const entries = [
    createEntry('wikipedia'),
    createEntry('wikidata'),
    createEntry('mindat', { colors: 'White' }),
  ];

  const { facts } = importFacts(entries);

  expect(facts[0].sources).toEqual(['wikipedia', 'mindat']);
});
