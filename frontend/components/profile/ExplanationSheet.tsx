import { type CatalogStone, MARKING_PROPERTIES, type StoneProperty } from '@lapidex/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HazardWarning } from '@/components/stone/HazardWarning';
import { StoneThumbnail } from '@/components/stone/StoneThumbnail';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { PROPERTY_TERMS } from '@/constants/propertyTerms';
import { formatTerm } from '@/constants/traitTerms';
import type { ValueTerm } from '@/constants/valueTerms';
import { useStone } from '@/hooks/useCatalog';
import { describeProperty } from './describeProperty';
import { PropertyValue } from './PropertyValue';

function ValueExplanation({ term }: { term: ValueTerm }): ReactElement {
  const exampleStone = useStone(term.exampleStoneId ?? null);
  return (
    <View className="flex-row items-center gap-3 border-t border-border-subtle pt-3">
      {exampleStone && <StoneThumbnail stone={exampleStone} />}
      <View className="flex-1">
        <PropertyValue term={term} />
        <AppText variant="small" tone="secondary">
          {term.explanation}
        </AppText>
      </View>
    </View>
  );
}

interface ExplanationSheetProps {
  property: StoneProperty;
  /** The stones whose values of `property` are explained. */
  stones: readonly CatalogStone[];
  onClose: () => void;
}

export function ExplanationSheet({ property, stones, onClose }: ExplanationSheetProps): ReactElement {
  const distinctTerms = new Set(stones.flatMap((stone) => describeProperty(stone, property)));
  const explainedTerms = [...distinctTerms].filter((term) => term.explanation !== undefined);
  return (
    <BottomSheet title={formatTerm(PROPERTY_TERMS[property])} onClose={onClose}>
      <ScreenScrollView>
        <AppText>{PROPERTY_TERMS[property].explanation}</AppText>
        {MARKING_PROPERTIES.includes(property) && <HazardWarning stones={stones} />}
        {explainedTerms.map((term) => (
          <ValueExplanation key={term.label} term={term} />
        ))}
      </ScreenScrollView>
    </BottomSheet>
  );
}
