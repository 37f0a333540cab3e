import { HOME_TESTS, type StoneFilters } from '@lapidex/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { PROPERTY_TERMS } from '@/constants/propertyTerms';

const RESULT_OPTIONS = [
  { result: true, label: 'Yes' },
  { result: false, label: 'No' },
];

interface HomeTestFiltersProps {
  filters: StoneFilters;
  onChange: (filters: StoneFilters) => void;
}

/** Yes and No for each home test. Pressing the selected one again clears it. */
export function HomeTestFilters({ filters, onChange }: HomeTestFiltersProps): ReactElement {
  return (
    <View>
      {HOME_TESTS.map((homeTest) => (
        <View key={homeTest} className="flex-row items-center gap-2">
          <AppText className="flex-1">{PROPERTY_TERMS[homeTest].label}</AppText>
          {RESULT_OPTIONS.map(({ result, label }) => {
            const isSelected = filters[homeTest] === result;
            return (
              <Chip
                key={label}
                role="checkbox"
                label={label}
                accessibilityLabel={`${PROPERTY_TERMS[homeTest].label}: ${label}`}
                isSelected={isSelected}
                onPress={() => onChange({ ...filters, [homeTest]: isSelected ? undefined : result })}
              />
            );
          })}
        </View>
      ))}
      <AppText variant="small" tone="secondary" className="mt-1">
        A stone with no recorded result is left out of both answers.
      </AppText>
    </View>
  );
}
