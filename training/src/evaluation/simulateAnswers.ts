import {
  type Answer,
  type AnswerValue,
  type CatalogStone,
  getExpectedAnswer,
  selectNextQuestion,
  type StoneMatches,
} from '@lapidex/domain';
import type { RandomSource } from '../random.ts';

const WRONG_ANSWER_RATE = 0.1;
const UNKNOWN_ANSWER_RATE = 0.2;

/** A simulated user, who is given the true answer. */
export type Respondent = (isYes: boolean) => AnswerValue;

export function answerTruthfully(isYes: boolean): AnswerValue {
  return isYes ? 'yes' : 'no';
}

export function createNoisyRespondent(random: RandomSource): Respondent {
  return (isYes) => {
    const sample = random();
    if (sample < WRONG_ANSWER_RATE) return answerTruthfully(!isYes);
    return sample < WRONG_ANSWER_RATE + UNKNOWN_ANSWER_RATE ? 'unknown' : answerTruthfully(isYes);
  };
}

/** Answers the questions that the app would offer. A field that `stone` lacks is answered as unknown. */
export function simulateAnswers(
  matches: StoneMatches,
  stone: CatalogStone,
  respondent: Respondent,
): Answer[] {
  const answers: Answer[] = [];
  let question = selectNextQuestion(matches, answers);
  while (question) {
    const expectedAnswer = getExpectedAnswer(stone, question);
    answers.push({
      questionId: question.id,
      value: expectedAnswer === null ? 'unknown' : respondent(expectedAnswer),
    });
    question = selectNextQuestion(matches, answers);
  }
  return answers;
}
