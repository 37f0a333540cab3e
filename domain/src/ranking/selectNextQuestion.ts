import type { CatalogStone } from '../catalog/catalogStone.ts';
import type { StreakColor } from '../catalog/vocabulary.ts';
import type { StoneMatches } from './matchStones.ts';
import {
  type Answer,
  getExpectedAnswer,
  getQuestion,
  MAX_QUESTION_COUNT,
  type Question,
  QUESTIONS,
} from './questions.ts';
import { CLOSE_MARGIN_POINTS, computeScorePoints, selectStoneIndexes } from './scorePoints.ts';

/** A stone this many points below another is about e times less likely. */
const POINTS_PER_LOG_ODDS = 70;

interface CloseCandidate {
  stone: CatalogStone;
  /** Relative to the first candidate. */
  likelihood: number;
}

function getCloseCandidates(matches: StoneMatches, answers: readonly Answer[]): CloseCandidate[] {
  const scorePoints = computeScorePoints(matches, answers);
  const topPoints = Math.max(...scorePoints);
  return selectStoneIndexes(scorePoints, topPoints - CLOSE_MARGIN_POINTS).map((stoneIndex) => ({
    stone: matches.index.stones[stoneIndex],
    likelihood: Math.exp((scorePoints[stoneIndex] - topPoints) / POINTS_PER_LOG_ODDS),
  }));
}

function isPaleStreak(streakColor: StreakColor | undefined): boolean {
  return streakColor === 'white' || streakColor === 'gray';
}

/** A user cannot tell a white streak from a gray one, so that difference is no reason to ask. */
function isPaleStreakPair(stone: CatalogStone, question: Question): boolean {
  return isPaleStreak(question.streakColor) && stone.streakColors.some(isPaleStreak);
}

/** Returns the total likelihood of the pairs of `candidates` that `question` tells apart. */
function measureSplit(question: Question, candidates: readonly CloseCandidate[]): number {
  let yesLikelihood = 0;
  let noLikelihood = 0;
  for (const { stone, likelihood } of candidates) {
    const expectedAnswer = getExpectedAnswer(stone, question);
    if (expectedAnswer === true) yesLikelihood += likelihood;
    if (expectedAnswer === false && !isPaleStreakPair(stone, question)) noLikelihood += likelihood;
  }
  return yesLikelihood * noLikelihood;
}

function findBestSplit(
  questions: readonly Question[],
  candidates: readonly CloseCandidate[],
): Question | null {
  const splits = questions.map((question) => measureSplit(question, candidates));
  const bestSplit = Math.max(...splits);
  return bestSplit > 0 ? questions[splits.indexOf(bestSplit)] : null;
}

/**
 * Returns the question that best splits the close candidates, or null when none is left to ask.
 * Questions that split the top two come first, and each trait is asked once.
 */
export function selectNextQuestion(matches: StoneMatches, answers: readonly Answer[]): Question | null {
  if (answers.length >= MAX_QUESTION_COUNT) return null;
  const askedTraits = answers.map(({ questionId }) => getQuestion(questionId).trait);
  const openQuestions = QUESTIONS.filter(({ trait }) => !askedTraits.includes(trait));
  const candidates = getCloseCandidates(matches, answers);
  const topTwoQuestions = openQuestions.filter(
    (question) => measureSplit(question, candidates.slice(0, 2)) > 0,
  );
  return findBestSplit(topTwoQuestions.length > 0 ? topTwoQuestions : openQuestions, candidates);
}
