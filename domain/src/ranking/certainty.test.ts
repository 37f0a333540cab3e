import { expect, test } from 'vitest';
import { getCertainty } from './certainty.ts';

test.each([
  ['a clear margin', [900, 700], 0.9, 'best-lead'],
  ['close candidates', [900, 800], 0.9, 'several'],
  ['a clear margin from an unreadable photo', [900, 700], 0.3, 'several'],
  ['no candidates', [], 0.9, 'several'],
])(
  'for %s (points %j, confidence %d) the certainty is %s',
  (_description, points, confidence, expectedCertainty) => {
    const candidates = points.map((scorePoints) => ({ scorePoints }));

    expect(getCertainty(candidates, { confidence })).toBe(expectedCertainty);
  },
);
