import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';

interface IconListProps {
  icon: LucideIcon;
  items: readonly string[];
}

/** A list of short texts with `icon` as the bullet. */
export function IconList({ icon: Icon, items }: IconListProps): ReactElement {
  return (
    <View className="gap-2">
      {items.map((item) => (
        <View key={item} className="flex-row gap-2.5">
          <View className="pt-0.5">
            <Icon size={18} color={colors.accent.text} />
          </View>
          <AppText className="flex-1">{item}</AppText>
        </View>
      ))}
    </View>
  );
}
