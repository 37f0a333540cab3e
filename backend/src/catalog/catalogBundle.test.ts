import { buildStone } from '@lapidex/domain/testing';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createCatalogBundle } from './catalogBundle.ts';

const descriptors = { color: 'a', luster: 'b', habit: 'c', texture: 'd' };
const sources = {
  stones: [buildStone({ id: 'calcite' }), buildStone()],
  model: { modelVersion: 'model-1', referenceDescriptors: { quartz: descriptors } },
  thumbnails: { 'quartz.webp': new Uint8Array([1]) },
  imagePaths: new Map(),
};
const { records, metadata } = createCatalogBundle(sources);

test('adds reference descriptors only to the stones that the model describes', () => {
  expect(JSON.parse(records.toString())).toEqual([
    sources.stones[0],
    { ...sources.stones[1], referenceDescriptors: descriptors },
  ]);
});

test('computes the same version at another time', () => {
  vi.setSystemTime('2031-01-01');
  onTestFinished(() => void vi.useRealTimers());

  expect(createCatalogBundle(sources).metadata.version).toBe(metadata.version);
});

test.each([
  ['a record', { stones: [buildStone()] }],
  ['a thumbnail', { thumbnails: { 'quartz.webp': new Uint8Array([2]) } }],
  ['the model', { model: { ...sources.model, modelVersion: 'model-2' } }],
])('changes the version with %s', (_name, changes) => {
  expect(createCatalogBundle({ ...sources, ...changes }).metadata.version).not.toBe(metadata.version);
});
