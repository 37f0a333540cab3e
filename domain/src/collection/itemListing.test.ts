import { expect, test } from 'vitest';
import { buildStone } from '../../testing/index.ts';
import type { CatalogStone } from '../catalog/catalogStone.ts';
import type { CollectionItemPayload } from './collectionItem.ts';
import { createItemListing, type ItemListing, searchListings, sortListings } from './itemListing.ts';

function buildListing(overrides: Partial<CollectionItemPayload>, stone?: CatalogStone) {
  const emptyTexts = { customName: '', foundPlace: '', giftFrom: '', notes: '' };
  const item = { ...emptyTexts, stoneId: stone?.id ?? null, foundDate: null, cost: null, currency: 'USD' };
  return createItemListing({ ...item, updatedAt: '2026-06-01T12:00:00.000Z', ...overrides }, stone);
}

function getTitles(listings: ItemListing[]) {
  return listings.map(({ title }) => title);
}

test("uses the stone's name as the title when the custom name is blank", () => {
  expect(buildListing({ customName: ' ' }, buildStone({ name: 'Agate' })).title).toBe('Agate');
});

test("derives the title from the stone's id without the catalog", () => {
  expect(buildListing({ stoneId: 'rose-quartz' }).title).toBe('Rose quartz');
});

test('sorts names regardless of case and accents, and numbers by value', () => {
  const listings = ['pebble 10', 'Pebble 2', 'Émeraude', 'agate'].map((customName) =>
    buildListing({ customName }),
  );

  expect(getTitles(sortListings(listings, 'name'))).toEqual(['agate', 'Émeraude', 'Pebble 2', 'pebble 10']);
});

test('sorts by the found date, or by the last edit without one', () => {
  const listings = [
    buildListing({ customName: 'Found in 2020', foundDate: '2020-01-01' }),
    buildListing({ customName: 'Edited in March', updatedAt: '2026-03-01T12:00:00.000Z' }),
    buildListing({ customName: 'Found in May', foundDate: '2026-05-01' }),
  ];

  expect(getTitles(sortListings(listings, 'date'))).toEqual([
    'Found in May',
    'Edited in March',
    'Found in 2020',
  ]);
});

test.each(['', 'PYRITE', 'fools gold', 'navajun', ' grandma  cube '])('finds an item by %j', (query) => {
  const listing = buildListing(
    { customName: 'Shiny', foundPlace: 'Navajún', giftFrom: 'Grandma', notes: 'A perfect cube' },
    buildStone({ name: 'Pyrite', aliases: ["Fool's gold"] }),
  );

  expect(searchListings([listing], query)).toEqual([listing]);
});

test('omits an item that lacks one word of the query', () => {
  expect(searchListings([buildListing({ customName: 'Beach agate' })], 'beach flint')).toEqual([]);
});
