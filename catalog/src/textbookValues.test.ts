import { getHomeTestResult } from '@lapidex/domain';
import { expect, test } from 'vitest';
import { loadCatalogStones } from './index.ts';

const stonesById = new Map(loadCatalogStones().map((stone) => [stone.id, stone]));

const TEXTBOOK_VALUES = [
  { id: 'talc', mohs: 1, density: 2.75, crystalSystem: 'triclinic' },
  { id: 'gypsum', mohs: 2, density: 2.32, crystalSystem: 'monoclinic' },
  { id: 'calcite', mohs: 3, density: 2.71, crystalSystem: 'trigonal' },
  { id: 'fluorite', mohs: 4, density: 3.18, crystalSystem: 'cubic' },
  { id: 'apatite', mohs: 5, density: 3.19, crystalSystem: 'hexagonal' },
  { id: 'orthoclase', mohs: 6, density: 2.56, crystalSystem: 'monoclinic' },
  { id: 'quartz', mohs: 7, density: 2.65, crystalSystem: 'trigonal' },
  { id: 'topaz', mohs: 8, density: 3.53, crystalSystem: 'orthorhombic' },
  { id: 'corundum', mohs: 9, density: 4.02, crystalSystem: 'trigonal' },
  { id: 'diamond', mohs: 10, density: 3.52, crystalSystem: 'cubic' },
  { id: 'pyrite', mohs: 6.25, density: 5.01, crystalSystem: 'cubic' },
  { id: 'galena', mohs: 2.5, density: 7.58, crystalSystem: 'cubic' },
  { id: 'howlite', mohs: 3.5, density: 2.56, crystalSystem: 'monoclinic' },
  { id: 'forsterite', mohs: 7, density: 3.27, crystalSystem: 'orthorhombic' },
  { id: 'gahnite', mohs: 7.75, density: 4.55, crystalSystem: 'cubic' },
  { id: 'epsomite', mohs: 2.25, density: 1.68, crystalSystem: 'orthorhombic' },
  { id: 'linarite', mohs: 2.5, density: 5.35, crystalSystem: 'monoclinic' },
  { id: 'scorodite', mohs: 3.75, density: 3.27, crystalSystem: 'orthorhombic' },
  { id: 'sperrylite', mohs: 6.5, density: 10.6, crystalSystem: 'cubic' },
];

test.each(TEXTBOOK_VALUES)('$id has a hardness within 0.5 of $mohs', ({ id, mohs }) => {
  const { mohsMin, mohsMax } = stonesById.get(id);

  expect(Math.abs((mohsMin + mohsMax) / 2 - mohs)).toBeLessThanOrEqual(0.5);
});

test.each(TEXTBOOK_VALUES)('$id has a density within 5% of $density', ({ id, density }) => {
  expect(Math.abs(stonesById.get(id).densityGcc / density - 1)).toBeLessThanOrEqual(0.05);
});

test.each(TEXTBOOK_VALUES)('$id is $crystalSystem', ({ id, crystalSystem }) => {
  expect(stonesById.get(id).crystalSystem).toBe(crystalSystem);
});

test.each([
  ['fizzesVinegar', true, ['calcite', 'aragonite', 'limestone', 'chalk', 'travertine', 'marble', 'natron']],
  ['fizzesVinegar', false, ['dolomite', 'magnesite', 'siderite', 'kutnohorite', 'quartz', 'gahnite']],
  ['fizzesVinegar', null, ['hydrozincite']],
  ['magnetic', true, ['magnetite', 'lodestone', 'iron-meteorite', 'maghemite', 'iron']],
  ['magnetic', false, ['pyrite', 'gold', 'hausmannite', 'scorodite']],
])('%s is %s for %j', (homeTest, expected, ids) => {
  expect(ids.filter((id) => getHomeTestResult(stonesById.get(id), homeTest) !== expected)).toEqual([]);
});

test.each([
  ['galena', 'lead'],
  ['cinnabar', 'mercury'],
  ['orpiment', 'arsenic'],
  ['lorandite', 'thallium'],
  ['greenockite', 'cadmium'],
  ['uranophane', 'radioactive'],
  ['chrysotile', 'asbestos'],
  ['grunerite', 'asbestos'],
  ['epsomite', 'soluble'],
])('%s carries the %s hazard', (id, hazard) => {
  expect(stonesById.get(id).hazards).toContain(hazard);
});
