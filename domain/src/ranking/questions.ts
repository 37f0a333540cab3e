import { z } from 'zod';
import { type CatalogStone, getHomeTestResult } from '../catalog/catalogStone.ts';
import { REFERENCE_HARDNESS } from '../catalog/hardness.ts';
import { STREAK_COLORS, type StreakColor } from '../catalog/vocabulary.ts';

export const MAX_QUESTION_COUNT = 4;
const HEAVY_DENSITY_GCC = 3.5;

export type QuestionTrait = 'hardnessAbove5.5' | 'fizzesVinegar' | 'heavy' | 'magnetic' | 'streakColor';

export interface Question {
  /** The trait, or `streakColor:<color>` for a streak question. */
  id: string;
  trait: QuestionTrait;
  text: string;
  streakColor?: StreakColor;
}

/** Of two questions that split the candidates equally well, the earlier one is asked. */
export const QUESTIONS: readonly Question[] = [
  { id: 'hardnessAbove5.5', trait: 'hardnessAbove5.5', text: 'Does it scratch glass?' },
  { id: 'fizzesVinegar', trait: 'fizzesVinegar', text: 'Does it fizz in vinegar?' },
  { id: 'magnetic', trait: 'magnetic', text: 'Does a magnet attract it?' },
  { id: 'heavy', trait: 'heavy', text: 'Is it heavy for its size?' },
  ...STREAK_COLORS.map((streakColor): Question => ({
    id: `streakColor:${streakColor}`,
    trait: 'streakColor',
    text: `Is the streak ${streakColor}?`,
    streakColor,
  })),
];

export const answerSchema = z.object({ questionId: z.string(), value: z.enum(['yes', 'no', 'unknown']) });
export type Answer = z.infer<typeof answerSchema>;
export type AnswerValue = Answer['value'];

export function getQuestion(questionId: string): Question {
  const question = QUESTIONS.find(({ id }) => id === questionId);
  if (!question) throw new RangeError(`Unknown questionId "${questionId}".`);
  return question;
}

/** Returns the true answer for `stone`, or null when its record does not have the field. */
export function getExpectedAnswer(stone: CatalogStone, question: Question): boolean | null {
  switch (question.trait) {
    case 'hardnessAbove5.5':
      return stone.mohsMax > REFERENCE_HARDNESS.glass;
    case 'heavy':
      return stone.densityGcc >= HEAVY_DENSITY_GCC;
    case 'fizzesVinegar':
    case 'magnetic':
      return getHomeTestResult(stone, question.trait);
    case 'streakColor':
      if (!question.streakColor || stone.streakColors.length === 0) return null;
      return stone.streakColors.includes(question.streakColor);
  }
}
