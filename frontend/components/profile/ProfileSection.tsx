import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';

interface ProfileSectionProps {
  title: string;
  children: ReactNode;
  testID?: string;
}

export function ProfileSection({ title, children, testID }: ProfileSectionProps): ReactElement {
  return (
    <View testID={testID} className="mt-3 gap-2.5">
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {children}
    </View>
  );
}
