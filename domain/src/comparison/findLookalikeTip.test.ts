import { expect, test } from 'vitest';
import { buildStone } from '../../testing/index.ts';
import { findLookalikeTip } from './findLookalikeTip.ts';

const gold = buildStone({ id: 'gold' });
const pyrite = buildStone({ id: 'pyrite', lookalikes: [{ stoneId: 'gold', tip: 'A pin dents gold.' }] });

test('returns the tip that the first stone lists', () => {
  expect(findLookalikeTip(pyrite, gold)).toBe('A pin dents gold.');
});

test('returns the tip that only the second stone lists', () => {
  expect(findLookalikeTip(gold, pyrite)).toBe('A pin dents gold.');
});

test('returns null for stones that are not look-alikes', () => {
  expect(findLookalikeTip(pyrite, buildStone())).toBeNull();
});
