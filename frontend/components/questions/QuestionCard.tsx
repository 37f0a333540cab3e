import { type AnswerValue, type CatalogStone, hasSeriousHazard, type Question } from '@lapidex/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HazardWarning } from '@/components/stone/HazardWarning';
import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { AnswerButtons } from './AnswerButtons';
import { TestDrawing } from './TestDrawing';
import { TEST_INSTRUCTIONS } from './testInstructions';

interface QuestionCardProps {
  question: Question;
  /** The listed candidates, best first. */
  stones: readonly CatalogStone[];
  onAnswer: (value: AnswerValue) => void;
}

export function QuestionCard({ question, stones, onAnswer }: QuestionCardProps): ReactElement {
  const { method, caution } = TEST_INSTRUCTIONS[question.trait];
  const isUnsafe = caution !== undefined && stones.some(hasSeriousHazard);
  useAnnouncement(question.text);
  return (
    <View className="gap-3">
      {caution !== undefined && <HazardWarning stones={stones} />}
      {!isUnsafe && <TestDrawing question={question} stone={stones[0]} />}
      <View className="gap-1">
        <AppText role="heading" variant={useIsCompactHeight() ? 'heading' : 'title'}>
          {question.text}
        </AppText>
        <AppText tone="secondary">{method}</AppText>
        {caution !== undefined && (
          <AppText variant="smallStrong" tone={isUnsafe ? 'danger' : 'accent'}>
            {isUnsafe ? "To stay safe, skip this test and tap I don't know." : caution}
          </AppText>
        )}
      </View>
      <AnswerButtons key={question.id} isSkipAdvised={isUnsafe} onAnswer={onAnswer} />
    </View>
  );
}
