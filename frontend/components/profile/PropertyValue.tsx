import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ColorSwatch } from '@/components/stone/ColorSwatch';
import { AppText } from '@/components/ui/AppText';
import type { ValueTerm } from '@/constants/valueTerms';

/** One value of a property: its swatch, its everyday word and the geologist's. */
export function PropertyValue({ term }: { term: ValueTerm }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {term.swatchColor && <ColorSwatch color={term.swatchColor} />}
      <AppText variant="bodyStrong" className="shrink">
        {term.label}
        {term.technicalTerm !== undefined && <AppText tone="secondary">{` (${term.technicalTerm})`}</AppText>}
      </AppText>
    </View>
  );
}
