import { expect, test } from 'vitest';
import { buildCatalog } from './buildCatalog.ts';
import { listLinkErrors } from './linkStones.ts';
import { loadCatalogInputs } from './loadCatalogInputs.ts';

const inputs = loadCatalogInputs();

function buildStones({ curatedNames = [], speciesIds = [], corrections = {} }) {
  return buildCatalog({
    curatedStones: inputs.curatedStones.filter(({ name }) => curatedNames.includes(name)),
    facts: inputs.facts.filter(({ id }) => speciesIds.includes(id)),
    corrections,
    selection: { includedIds: [], excludedIds: [] },
  }).stones;
}

test('omits a species that a curated stone covers under an alias', () => {
  expect(buildStones({ curatedNames: ['Barite'], speciesIds: ['baryte'] })).toMatchObject([{ id: 'barite' }]);
});

test('omits a species whose name is that of a curated stone with a suffix', () => {
  expect(buildStones({ curatedNames: ['Stilbite'], speciesIds: ['stilbite-ca'] })).toMatchObject([
    { id: 'stilbite' },
  ]);
});

test('omits a species whose hardness is disputed', () => {
  expect(buildStones({ speciesIds: ['polybasite'] })).toEqual([]);
});

test('includes a disputed species once a correction settles the value', () => {
  const stones = buildStones({ speciesIds: ['polybasite'], corrections: { polybasite: { mohs: [2.5, 3] } } });

  expect(stones).toMatchObject([{ id: 'polybasite', mohsMin: 2.5, mohsMax: 3 }]);
});

test('gives a root name to the most widespread species that shares it', () => {
  const stones = buildStones({ speciesIds: ['allanite-ce', 'allanite-y'] });

  expect(stones.map(({ aliases }) => aliases)).toEqual([['Allanite'], []]);
});

test('composes a summary from chemistry, formation and distribution', () => {
  const [scorodite] = buildStones({ speciesIds: ['scorodite'] });

  expect(scorodite.summary).toBe(
    'Scorodite is a water-bearing arsenate of iron. It forms where older minerals weather near the surface and in old mine workings. It has been reported from at least 1,000 places, most often in the United States, Australia, and France.',
  );
});

test('composes a look-alike tip from the two best tests', () => {
  const [, coesite] = buildStones({ curatedNames: ['Calcite'], speciesIds: ['coesite'] });

  expect(coesite.lookalikes[0].tip).toBe(
    'Calcite is softer, 3 against 7.5–8, so coesite scratches it. Calcite fizzes in vinegar, while coesite does not.',
  );
});

test('reports a link to a stone that is not in the catalog', () => {
  const stones = buildStones({ curatedNames: ['Amethyst'] });

  expect(listLinkErrors(stones)).toContain('amethyst has an invalid link to quartz');
});

test('reports an alias that names another stone', () => {
  const stones = buildStones({
    speciesIds: ['coesite', 'gahnite'],
    corrections: { gahnite: { aliases: ['Coesite'] } },
  });

  expect(listLinkErrors(stones)).toEqual(['"coesite" names both coesite and gahnite']);
});
