import { expect, test } from 'vitest';
import {
  parseCleavage,
  parseCrystalSystem,
  parseHabit,
  parseLuster,
  parseTransparency,
} from './parseTerms.ts';

test('does not read submetallic as metallic', () => {
  expect(parseLuster('Sub-Metallic,Earthy')).toEqual(['submetallic', 'dull']);
});

test('lists habits in order of mention', () => {
  expect(parseHabit('Minute needles in radial aggregates; massive')).toEqual([
    'acicular',
    'radiating',
    'massive',
  ]);
});

test('skips a habit that is called rare', () => {
  expect(parseHabit('Massive, rarely as octahedra; tabular crystals rare')).toEqual(['massive']);
});

test.each([
  ['{010}, poor; {101}, good', 'good'],
  ['Imperfect/Fair', 'poor'],
  ['Poor/Indistinct', 'poor'],
  ['None Observed', 'none'],
  ['On {001}', undefined],
])('grades the cleavage "%s"', (text, expected) => {
  expect(parseCleavage(text)).toBe(expected);
});

test.each([
  ['Isometric', 'cubic'],
  ['Monoclinic, pseudo-hexagonal', 'monoclinic'],
  ['cubic, triclinic', undefined],
])('reads the crystal system "%s"', (text, expected) => {
  expect(parseCrystalSystem(text)).toBe(expected);
});

test('fills the middle of a transparency range', () => {
  expect(parseTransparency('Transparent to opaque')).toEqual(['transparent', 'translucent', 'opaque']);
});

test('ignores the transparency of thin splinters', () => {
  expect(parseTransparency('Opaque, transparent in thin splinters')).toEqual(['opaque']);
});
