import { expect, test } from 'vitest';
import { parseEnvironments, parseLocalities } from './parseOccurrence.ts';

test('maps paragenetic modes to environments', () => {
  expect(parseEnvironments('Stage 7, PM47 - Weathering, PM34 - Pegmatites')).toEqual([
    'pegmatite',
    'weathering',
  ]);
});

test('removes counts and administrative suffixes from localities', () => {
  expect(parseLocalities('Erongo Region, Namibia=17|Utah, USA=9')).toEqual(['Erongo, Namibia', 'Utah, USA']);
});

test('drops entries that are no territory on Earth', () => {
  expect(parseLocalities('Northwest Africa Meteorites=8|The Moon=3|Oman=1')).toEqual(['Oman']);
});
