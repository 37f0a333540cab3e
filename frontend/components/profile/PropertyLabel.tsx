import type { StoneProperty } from '@lapidex/domain';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PROPERTY_TERMS } from '@/constants/propertyTerms';
import { colors } from '@/constants/theme';

/** The name of `property`, with an icon that indicates its explanation. */
export function PropertyLabel({ property }: { property: StoneProperty }): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1">
      <AppText variant="label" tone="secondary" className="shrink">
        {PROPERTY_TERMS[property].label}
      </AppText>
      <Info size={12} color={colors.border.strong} />
    </View>
  );
}
