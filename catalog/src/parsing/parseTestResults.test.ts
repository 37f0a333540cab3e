import { expect, test } from 'vitest';
import { parseFluorescence, parseMagnetism, parseWaterSolubility } from './parseTestResults.ts';

test.each([
  ['Bright orange (SW UV); dull orange (LW UV).', true],
  ['Not fluorescent in UV, but may be associated with red-fluorescing eucryptite', false],
  ['nonfluorescent', false],
  ['Rarely yellow', undefined],
  ['', undefined],
])('reads the fluorescence "%s"', (text, expected) => {
  expect(parseFluorescence(text)).toBe(expected);
});

test.each([
  ['Ferrimagnetic', true],
  ['Paramagnetic', false],
  ['Antiferromagnetic', false],
  ['Magnetic after heating', undefined],
])('reads the magnetism "%s"', (text, expected) => {
  expect(parseMagnetism(text)).toBe(expected);
});

test.each([
  ['Soluble in water', true],
  ['insoluble in water', undefined],
  ['Soluble in dilute HCl', undefined],
])('reads the solubility "%s"', (text, expected) => {
  expect(parseWaterSolubility(text)).toBe(expected);
});
