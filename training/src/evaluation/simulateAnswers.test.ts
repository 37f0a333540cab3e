import { expect, test } from 'vitest';
import { createNoisyRespondent } from './simulateAnswers.ts';

test.each([
  [0.09, 'no'],
  [0.11, 'unknown'],
  [0.29, 'unknown'],
  [0.31, 'yes'],
])('for the random sample %d, a true yes is answered as %s', (sample, expectedValue) => {
  expect(createNoisyRespondent(() => sample)(true)).toBe(expectedValue);
});
