import { describe, expect, test } from 'vitest';
import { parseDensity, parseHardness } from './parseMeasurements.ts';

describe('parseHardness', () => {
  test.each([
    ['3.5', [3.5, 3.5]],
    ['5 to 5.5', [5, 5.5]],
    ['5–6[1]', [5, 6]],
    ['3½ - 4 on Mohs scale', [3.5, 4]],
    ['2 – 2+1⁄2', [2, 2.5]],
    ['2 - 3 - Gypsum-Calcite', [2, 3]],
  ])('parses "%s"', (text, expected) => {
    expect(parseHardness(text)).toEqual(expected);
  });

  test('skips a Vickers number that precedes the Mohs value', () => {
    expect(parseHardness('VHN100=8 - 9 kg/mm2; 1½')).toEqual([1.5, 1.5]);
  });

  test('treats a maximum of 0 as equal to the minimum', () => {
    expect(parseHardness('4.0-0.0')).toEqual([4, 4]);
  });

  test.each(['0.0-0.0', 'Soft', '', '250'])('rejects "%s"', (text) => {
    expect(parseHardness(text)).toBeUndefined();
  });
});

describe('parseDensity', () => {
  test.each([
    ['4.32–4.48 measured', [4.32, 4.48]],
    ['3.52±0.01', [3.52, 3.52]],
    ['Measured 5.28(4), calculated 5.45', [5.28, 5.28]],
    ['4,713', [4.713, 4.713]],
    ['3 . 0 3', [3.03, 3.03]],
    ['>4.03', [4.03, 4.03]],
  ])('parses "%s"', (text, expected) => {
    expect(parseDensity(text)).toEqual(expected);
  });

  test.each(['0', '0\\3.80', '2650 kg/m3'])('rejects "%s"', (text) => {
    expect(parseDensity(text)).toBeUndefined();
  });
});
