import { expect, test } from 'vitest';
import { describeHardness } from './describeHardness';

test.each([
  [1, 2, 'Softer than a fingernail.'],
  [2, 3, 'Close to a fingernail, and softer than a copper coin.'],
  [3, 3, 'Harder than a fingernail, softer than a copper coin.'],
  [3.5, 4, 'Close to a copper coin, and softer than glass.'],
  [4, 5, 'Harder than a copper coin, softer than glass.'],
  [5, 5.5, 'At most as hard as glass.'],
  [5, 6, 'Its hardest pieces are harder than glass.'],
  [7, 7, 'Harder than glass.'],
  [9, 9, 'Harder than glass, and even than quartz.'],
])('describes %d–%d as "%s"', (mohsMin, mohsMax, expected) => {
  expect(describeHardness({ mohsMin, mohsMax })).toBe(expected);
});
