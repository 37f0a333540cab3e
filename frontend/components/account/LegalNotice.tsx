import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { AppText } from '@/components/ui/AppText';

export function LegalNotice(): ReactElement {
  return (
    <View className="-mb-4 mt-auto">
      <AppText variant="caption" tone="secondary" className="text-center">
        By continuing, you accept the Terms.
      </AppText>
      <View className="flex-row flex-wrap justify-center gap-x-5">
        <LegalLinks />
      </View>
    </View>
  );
}
