import { expect, test } from 'vitest';
import { buildStone } from '../../testing/index.ts';
import { createManualTraits, createRankingIndex, matchStones, selectNextQuestion } from './index.ts';

const quartz = buildStone();
const oppositeStone = buildStone({
  id: 'opposite',
  mohsMax: 3,
  fizzesVinegar: true,
  magnetic: true,
  densityGcc: 5,
  streakColors: ['black'],
});

function selectQuestion(stones, answers = []) {
  const observed = createManualTraits({ color: ['white'] });
  return selectNextQuestion(matchStones(createRankingIndex(stones, null), observed), answers);
}

function createUnknownAnswers(questionIds) {
  return questionIds.map((questionId) => ({ questionId, value: 'unknown' }));
}

test('asks about the trait in which the close candidates differ', () => {
  expect(selectQuestion([quartz, buildStone({ id: 'barite', densityGcc: 4.5 })]).id).toBe('heavy');
});

test('asks nothing when the close candidates agree in every trait', () => {
  expect(selectQuestion([quartz, buildStone({ id: 'milky-quartz' })])).toBeNull();
});

test('ignores a stone that is not close', () => {
  const distantStone = { ...oppositeStone, colors: ['black'], occurrenceFrequency: 0 };

  expect(selectQuestion([quartz, distantStone])).toBeNull();
});

test('does not count an unrecorded field as a difference', () => {
  const stones = [
    buildStone({ magnetic: true }),
    buildStone({ id: 'other', unrecordedTraits: ['magnetic'] }),
  ];

  expect(selectQuestion(stones)).toBeNull();
});

test('prefers a question that splits the top two to a more even split', () => {
  const stones = [
    buildStone({ id: 'a' }),
    buildStone({ id: 'b', magnetic: true }),
    buildStone({ id: 'c', mohsMax: 3 }),
    buildStone({ id: 'd', mohsMax: 3 }),
  ];

  expect(selectQuestion(stones).id).toBe('magnetic');
});

test('asks the most even split when the top two agree', () => {
  const stones = [
    buildStone({ id: 'a' }),
    buildStone({ id: 'b' }),
    buildStone({ id: 'c', densityGcc: 5 }),
    buildStone({ id: 'd', densityGcc: 5, mohsMax: 3 }),
  ];

  expect(selectQuestion(stones).id).toBe('heavy');
});

test('asks about the streak once, whatever the answer', () => {
  const stones = [quartz, buildStone({ id: 'hematite', streakColors: ['red-brown'] })];

  expect(selectQuestion(stones, createUnknownAnswers(['streakColor:white']))).toBeNull();
});

test('stops after four questions', () => {
  const answers = createUnknownAnswers(['hardnessAbove5.5', 'fizzesVinegar', 'magnetic', 'heavy']);

  expect(selectQuestion([quartz, oppositeStone], answers)).toBeNull();
});

test('stops once an answer has separated the candidates', () => {
  expect(selectQuestion([quartz, oppositeStone], [{ questionId: 'heavy', value: 'no' }])).toBeNull();
});

test('does not ask for a streak that only tells white from gray', () => {
  expect(selectQuestion([quartz, buildStone({ id: 'hornblende', streakColors: ['gray'] })])).toBeNull();
});

test.each([
  [[1000, 850], true],
  [[1000, 849], false],
  [[1000], false],
])('for the points %j, whether a question is asked is %s', (points, isAsked) => {
  const index = createRankingIndex([quartz, oppositeStone].slice(0, points.length), null);
  const matches = { ...matchStones(index, createManualTraits({})), traitPoints: Int32Array.from(points) };

  expect(selectNextQuestion(matches, []) !== null).toBe(isAsked);
});
