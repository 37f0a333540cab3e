import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="mt-3 gap-2">
      <AppText role="heading" variant="label" tone="secondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}
