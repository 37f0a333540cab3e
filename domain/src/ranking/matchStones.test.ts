import { describe, expect, test } from 'vitest';
import { buildStone } from '../../testing/index.ts';
import { TRAIT_LABELS } from '../scan/observedTraits.ts';
import {
  correctTrait,
  createManualTraits,
  createRankingIndex,
  encodeDescriptor,
  rankCandidates,
} from './index.ts';
import { computeAgreement, matchStones } from './matchStones.ts';

function rankStones(stones, observed) {
  return rankCandidates(matchStones(createRankingIndex(stones, 'current'), observed), []);
}

function rankStone(fields, observed) {
  return rankStones([buildStone(fields)], observed)[0];
}

function buildMeasuredTraits(trait, label, modelVersion = 'current') {
  const labelProbabilities = TRAIT_LABELS[trait].map((other) => Number(other === label));
  return {
    ...createManualTraits({ [trait]: label }),
    measurements: { [trait]: { confidence: 1, descriptor: [1, 0], labelProbabilities } },
    modelVersion,
  };
}

function buildReferences(descriptor) {
  const encoded = encodeDescriptor(descriptor);
  return { referenceDescriptors: { color: encoded, luster: encoded, habit: encoded, texture: encoded } };
}

test('weights color 0.3, luster 0.25, habit 0.25 and texture 0.2', () => {
  const observed = createManualTraits({ color: ['white'], luster: 'metallic', habit: 'tabular' });

  const { evidence, traitPoints } = matchStones(createRankingIndex([buildStone()], null), observed);

  const [color, luster, habit, texture] = Object.values(evidence).map(([value]) =>
    computeAgreement(value, 1),
  );
  expect(traitPoints[0]).toBe(Math.round(300 * color + 250 * luster + 250 * habit + 200 * texture));
});

describe('entered labels', () => {
  const redTraits = createManualTraits({ color: ['red'] });
  const cubicTraits = createManualTraits({ habit: 'cubic' });

  test.each([
    [['red'], 'match'],
    [['green', 'blue', 'black', 'white', 'red'], 'match'],
    [['pink'], 'partial'],
    [['green'], 'mismatch'],
  ])('the reason for red against %j is %s', (colors, expectedReason) => {
    expect(rankStone({ colors }, redTraits).reasons.color).toBe(expectedReason);
  });

  test('the reason for a skipped trait is unknown', () => {
    expect(rankStone({}, redTraits).reasons.luster).toBe('unknown');
  });

  test('scores a gold stone as a yellow one when yellow is entered', () => {
    const observed = createManualTraits({ color: ['yellow'] });

    expect(rankStone({ colors: ['gold'] }, observed).score).toBe(
      rankStone({ colors: ['yellow'] }, observed).score,
    );
  });

  test('scores a typical color above an occasional one', () => {
    expect(rankStone({ colors: ['red', 'green'] }, redTraits).score).toBeGreaterThan(
      rankStone({ colors: ['green', 'red'] }, redTraits).score,
    );
  });

  test('scores a stone with both entered colors above a stone with one', () => {
    const observed = createManualTraits({ color: ['green', 'pink'] });

    expect(rankStone({ colors: ['green', 'pink'] }, observed).score).toBeGreaterThan(
      rankStone({ colors: ['green'] }, observed).score,
    );
  });

  test('scores a common stone above a rare one with the same labels', () => {
    expect(rankStone({ occurrenceFrequency: 1 }, redTraits).score).toBeGreaterThan(
      rankStone({ occurrenceFrequency: 0.2 }, redTraits).score,
    );
  });

  test('scores a record without the trait between a match and a mismatch', () => {
    const stones = [
      buildStone({ id: 'mismatch' }),
      buildStone({ id: 'unrecorded', habit: [] }),
      buildStone({ id: 'match', habit: ['cubic'] }),
    ];

    expect(rankStones(stones, cubicTraits).map(({ stoneId }) => stoneId)).toEqual([
      'match',
      'unrecorded',
      'mismatch',
    ]);
  });

  test('treats a worked shape as a skipped habit', () => {
    expect(rankStone({}, createManualTraits({ habit: 'rounded' }))).toEqual(
      rankStone({}, createManualTraits({})),
    );
  });
});

describe('measured traits', () => {
  const similarFields = buildReferences([0.8, 0.6]);
  const dissimilarFields = buildReferences([-0.6, 0.8]);
  const vitreousTraits = buildMeasuredTraits('luster', 'vitreous');

  test('a similar reference descriptor is a match', () => {
    expect(rankStone(similarFields, vitreousTraits).reasons.luster).toBe('match');
  });

  test('a dissimilar reference descriptor makes an equal label partial', () => {
    expect(rankStone(dissimilarFields, vitreousTraits).reasons.luster).toBe('partial');
  });

  test('a similar reference descriptor is partial when the record lacks the label shown', () => {
    expect(rankStone({ ...similarFields, luster: ['metallic'] }, vitreousTraits).reasons.luster).toBe(
      'partial',
    );
  });

  test('a stone without reference descriptors can rank first on its labels', () => {
    const stones = [buildStone(dissimilarFields), buildStone({ id: 'unphotographed' })];

    expect(rankStones(stones, vitreousTraits)[0].stoneId).toBe('unphotographed');
  });

  test('ignores the descriptors of another model version', () => {
    const observed = buildMeasuredTraits('luster', 'vitreous', 'newer');

    expect(rankStone(similarFields, observed)).toEqual(rankStone(dissimilarFields, observed));
  });

  test('ignores the descriptors of a corrected trait', () => {
    const observed = correctTrait(vitreousTraits, 'luster', 'waxy');

    expect(rankStone(similarFields, observed)).toEqual(rankStone(dissimilarFields, observed));
  });

  test('a worked shape counts against no stone', () => {
    expect(rankStone(dissimilarFields, buildMeasuredTraits('habit', 'polished'))).toEqual(
      rankStone(dissimilarFields, createManualTraits({})),
    );
  });
});
