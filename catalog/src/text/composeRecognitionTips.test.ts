import { buildStone } from '@lapidex/domain/testing';
import { expect, test } from 'vitest';
import { composeRecognitionTips } from './composeRecognitionTips.ts';

test('ends the tips of a very rare species with the need for a laboratory', () => {
  const tips = composeRecognitionTips(buildStone({ rarity: 'very-rare', magnetic: true, densityGcc: 5 }));

  expect(tips.at(-1)).toContain('it takes a laboratory');
});

test('suggests a scratch test for a prismatic silicate', () => {
  const tips = composeRecognitionTips(buildStone({ chemicalClass: 'silicate', habit: ['prismatic'] }));

  expect(tips).toContain('It scratches glass (hardness 7).');
});

test('suggests no scratch test for a fibrous silicate', () => {
  const tips = composeRecognitionTips(buildStone({ chemicalClass: 'silicate', habit: ['fibrous'] }));

  expect(tips.join(' ')).not.toContain('scratch');
});

test('suggests no scratch test for a member of the serpentine group', () => {
  const tips = composeRecognitionTips(buildStone({ parentId: 'serpentine', habit: ['massive'] }));

  expect(tips.join(' ')).not.toContain('scratch');
});

test('limits the transparency of a black species to thin pieces', () => {
  const tips = composeRecognitionTips(buildStone({ colors: ['black'], transparency: ['transparent'] }));

  expect(tips.join(' ')).toContain('a thin piece lets some light through');
});
