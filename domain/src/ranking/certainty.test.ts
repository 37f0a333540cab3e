import { expect, test } from 'vitest';
import { getCertainty } from './certainty.ts';

const YES_ANSWER = { questionId: 'magnetic', value: 'yes' };

test.each([
  { description: 'a strong match with a margin', points: [850, 749], expected: 'best-lead' },
  { description: 'a strong match without a margin', points: [850, 750], expected: 'several' },
  { description: 'a weak match with a margin', points: [799, 500], expected: 'several' },
  {
    description: 'a weak match that an answer raised',
    points: [900, 600],
    answers: [YES_ANSWER],
    expected: 'several',
  },
  { description: 'an unreadable photo', points: [900, 500], confidence: 0.39, expected: 'several' },
  { description: 'no candidates', points: [], expected: 'several' },
])('the certainty of $description is $expected', ({ points, confidence = 0.9, answers = [], expected }) => {
  const candidates = points.map((scorePoints) => ({ scorePoints }));

  expect(getCertainty(candidates, { confidence }, answers)).toBe(expected);
});
