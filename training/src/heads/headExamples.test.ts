import { buildStone } from '@lapidex/domain/testing';
import { expect, test } from 'vitest';
import { createHeadDataset } from './headExamples.ts';

const catalog = [
  buildStone(),
  buildStone({ id: 'amethyst', name: 'Amethyst' }),
  buildStone({ id: 'wardite', name: 'Wardite', sources: ['wikidata'] }),
];

function buildPhoto(label, overrides = {}) {
  return { file: `${label}.jpg`, label, acceptedLabels: [label], source: 'museum', ...overrides };
}

function createDataset(photos) {
  return createHeadDataset(photos, new Map(), catalog);
}

test('has a class for a stone without photos only when it is curated', () => {
  expect(createDataset([buildPhoto('quartz')]).classes.map(({ id }) => id)).toEqual(['quartz', 'amethyst']);
});

test('leaves out a photo whose label the catalog lacks', () => {
  expect(createDataset([buildPhoto('kryptonite')]).examples).toEqual([]);
});

test('accepts every class in acceptedLabels', () => {
  const { examples } = createDataset([
    buildPhoto('quartz', { acceptedLabels: ['quartz', 'amethyst'] }),
    buildPhoto('wardite'),
  ]);

  expect([...examples[0].acceptedClasses]).toEqual([1, 1, 0]);
});

test("gives a higher prior to the stones of the photo's own source", () => {
  const { examples } = createDataset([buildPhoto('quartz'), buildPhoto('amethyst', { source: 'shop' })]);

  const [quartzLogPrior, amethystLogPrior] = examples[1].classLogPriors;
  expect(amethystLogPrior).toBeGreaterThan(quartzLogPrior);
});
