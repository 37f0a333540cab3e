import { expect, test } from 'vitest';
import { buildStone } from '../../testing/index.ts';
import type { CatalogStone } from '../catalog/catalogStone.ts';
import { isDistinguishingProperty, type StoneProperty } from './stoneProperties.ts';

const quartz = buildStone();

test.each<[StoneProperty, Partial<CatalogStone>]>([
  ['hardness', { mohsMin: 6, mohsMax: 6.5 }],
  ['density', { densityGcc: 3.5 }],
  ['colors', { colors: ['green'] }],
  ['streak', { streakColors: ['black'] }],
  ['crystalSystem', { crystalSystem: 'cubic' }],
  ['formula', { formula: 'CaF₂' }],
  ['magnetic', { magnetic: true }],
])('%s distinguishes quartz from a stone with %j', (property, fields) => {
  expect(isDistinguishingProperty(quartz, buildStone(fields), property)).toBe(true);
});

test.each<[StoneProperty, string, Partial<CatalogStone>]>([
  ['hardness', 'the ranges touch', { mohsMin: 6.5, mohsMax: 7 }],
  ['density', 'the difference is too small to feel', { densityGcc: 3 }],
  ['colors', 'one color is shared', { colors: ['green', 'white'] }],
  ['habit', 'it is not recorded', { habit: [] }],
  ['cleavage', 'it does not apply', { cleavage: 'not-applicable' }],
])('%s does not distinguish when %s', (property, _condition, fields) => {
  expect(isDistinguishingProperty(quartz, buildStone(fields), property)).toBe(false);
});

test('an unrecorded home test does not count as a negative result', () => {
  const magneticStone = buildStone({ magnetic: true });
  const untestedStone = buildStone({ unrecordedTraits: ['magnetic'] });

  expect(isDistinguishingProperty(magneticStone, untestedStone, 'magnetic')).toBe(false);
});
