import { FULL_SCORE_POINTS, type StoneMatches } from './matchStones.ts';
import { type Answer, getQuestion } from './questions.ts';
import { getExpectedAnswers } from './rankingIndex.ts';

export const CLOSE_MARGIN_POINTS = 150;
const AGREEING_ANSWER_POINTS = 200;
const DISAGREEING_ANSWER_POINTS = -300;

function isDecisive(answer: Answer): boolean {
  return answer.value !== 'unknown';
}

/** Returns every stone's points after `answers`, in the order of `matches.index.stones`. */
export function computeScorePoints(matches: StoneMatches, answers: readonly Answer[]): Int32Array {
  const scorePoints = matches.traitPoints.slice();
  for (const answer of answers.filter(isDecisive)) {
    const expectedAnswers = getExpectedAnswers(matches.index, getQuestion(answer.questionId));
    const isYes = answer.value === 'yes';
    for (let stoneIndex = 0; stoneIndex < expectedAnswers.length; stoneIndex++) {
      const expectedAnswer = expectedAnswers[stoneIndex];
      if (expectedAnswer === null) continue;
      scorePoints[stoneIndex] +=
        expectedAnswer === isYes ? AGREEING_ANSWER_POINTS : DISAGREEING_ANSWER_POINTS;
    }
  }
  return scorePoints;
}

export function getAttainablePoints(answers: readonly Answer[]): number {
  return FULL_SCORE_POINTS + answers.filter(isDecisive).length * AGREEING_ANSWER_POINTS;
}

/** Returns the indexes whose points reach `minimumPoints`, by descending points and then by index. */
export function selectStoneIndexes(scorePoints: Int32Array, minimumPoints: number): number[] {
  const stoneIndexes: number[] = [];
  scorePoints.forEach((points, stoneIndex) => {
    if (points >= minimumPoints) stoneIndexes.push(stoneIndex);
  });
  return stoneIndexes.sort((first, second) => scorePoints[second] - scorePoints[first] || first - second);
}
