import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';

interface StatusHeadingProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function StatusHeading({ icon: Icon, title, message }: StatusHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-accent">
        <Icon size={20} color={colors.primary.DEFAULT} />
      </View>
      <View className="flex-1">
        <AppText role="heading" variant="section" tone="primary">
          {title}
        </AppText>
        <AppText variant="small" tone="secondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}
