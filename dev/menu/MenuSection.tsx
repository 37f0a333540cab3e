import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';

interface MenuSectionProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function MenuSection({ title, description, children }: MenuSectionProps): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      <AppText aria-live="polite" variant="small" tone="secondary">
        {description}
      </AppText>
      <View className="mt-1 flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
