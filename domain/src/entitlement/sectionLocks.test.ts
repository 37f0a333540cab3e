import { expect, test } from 'vitest';
import { buildStone } from '../../testing/index.ts';
import { getLockedSections } from './sectionLocks.ts';

const stone = buildStone({ premiumSections: ['lookalikes', 'traditions'] });

test("locks the record's premium sections for the free tier", () => {
  expect(getLockedSections(stone, 'free')).toEqual(['lookalikes', 'traditions']);
});

test('locks nothing for the premium tier', () => {
  expect(getLockedSections(stone, 'premium')).toEqual([]);
});
