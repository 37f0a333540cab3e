import { expect, test } from 'vitest';
import { buildStone } from '../../testing/index.ts';
import { getIsoWeek, getWeeklyStone } from './weeklyStone.ts';

const stones = Array.from({ length: 2500 }, (_, index) => buildStone({ id: `stone-${index}` }));

test('uses the ISO week-year on the first days of January', () => {
  expect(getIsoWeek(new Date('2027-01-01T12:00:00Z'))).toBe('2026-W53');
});

test('features one stone from Monday to Sunday in UTC', () => {
  const mondayStone = getWeeklyStone(stones, new Date('2027-01-04T00:00:00Z'));

  expect(getWeeklyStone(stones, new Date('2027-01-10T23:59:59Z'))).toBe(mondayStone);
});

test('features another stone when the next week starts', () => {
  const sundayStone = getWeeklyStone(stones, new Date('2027-01-10T23:59:59Z'));

  expect(getWeeklyStone(stones, new Date('2027-01-11T00:00:00Z'))).not.toBe(sundayStone);
});
