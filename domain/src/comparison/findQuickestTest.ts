import type { CatalogStone } from '../catalog/catalogStone.ts';
import { getExpectedAnswer, type Question, QUESTIONS, type QuestionTrait } from '../ranking/questions.ts';
import { isDistinguishingProperty, MARKING_PROPERTIES, type StoneProperty } from './stoneProperties.ts';

/** Each home test with the property that it measures, quickest first. */
const TESTS_BY_EFFORT: readonly { trait: QuestionTrait; property: StoneProperty }[] = [
  { trait: 'magnetic', property: 'magnetic' },
  { trait: 'heavy', property: 'density' },
  { trait: 'hardnessAbove5.5', property: 'hardness' },
  { trait: 'streakColor', property: 'streak' },
  { trait: 'fizzesVinegar', property: 'fizzesVinegar' },
];

/**
 * Returns the quickest question that the two stones answer differently, or null when there is none.
 * It skips a test whose two results are too close to tell, and a marking test when either stone has a hazard.
 */
export function findQuickestTest(firstStone: CatalogStone, secondStone: CatalogStone): Question | null {
  const hasHazard = firstStone.hazards.length > 0 || secondStone.hazards.length > 0;
  const usableTests = TESTS_BY_EFFORT.filter(({ property }) => {
    const isUnsafe = hasHazard && MARKING_PROPERTIES.includes(property);
    return !isUnsafe && isDistinguishingProperty(firstStone, secondStone, property);
  });
  const quickestQuestion = usableTests
    .flatMap(({ trait }) => QUESTIONS.filter((question) => question.trait === trait))
    .find((question) => getExpectedAnswer(firstStone, question) !== getExpectedAnswer(secondStone, question));
  return quickestQuestion ?? null;
}
