import { FIELD_VOCABULARIES, type FilterField } from '@lapidex/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ColorSwatch } from '@/components/stone/ColorSwatch';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { PROPERTY_TERMS } from '@/constants/propertyTerms';
import { formatTerm } from '@/constants/traitTerms';
import { VALUE_TERMS } from '@/constants/valueTerms';

interface ValueFilterProps {
  field: FilterField;
  selectedValues?: readonly string[];
  onToggle: (field: FilterField, value: string) => void;
}

/** Explains the value that was selected last or, until one is, the field. */
function getExplanation(field: FilterField, selectedValues: readonly string[]): string {
  const lastValue = selectedValues.at(-1);
  const term = lastValue === undefined ? undefined : VALUE_TERMS[field][lastValue];
  return term?.explanation ? `${term.label}: ${term.explanation}` : PROPERTY_TERMS[field].explanation;
}

/** A chip for each value of `field`. It is memoized, because the sheet has about 80 chips. */
export const ValueFilter = memo(function ValueFilter({
  field,
  selectedValues = [],
  onToggle,
}: ValueFilterProps): ReactElement {
  const values = FIELD_VOCABULARIES[field].filter((value) => value !== 'not-applicable');
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-x-2">
        {values.map((value) => {
          const term = VALUE_TERMS[field][value];
          return (
            <Chip
              key={value}
              role="checkbox"
              label={term.label}
              detail={term.technicalTerm}
              accessibilityLabel={formatTerm(term)}
              leading={term.swatchColor && <ColorSwatch color={term.swatchColor} size={18} />}
              isSelected={selectedValues.includes(value)}
              onPress={() => onToggle(field, value)}
            />
          );
        })}
      </View>
      <AppText variant="small" tone="secondary">
        {getExplanation(field, selectedValues)}
      </AppText>
    </View>
  );
});
