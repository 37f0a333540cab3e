import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/TextButton';

export function LegalNotice(): ReactElement {
  return (
    <View className="-mb-4 mt-auto">
      <AppText variant="caption" tone="secondary" className="text-center">
        By continuing, you accept the Terms.
      </AppText>
      <View className="flex-row flex-wrap justify-center gap-x-5">
        <TextButton label="Terms" size="small" onPress={() => router.navigate('/terms')} />
        <TextButton label="Privacy" size="small" onPress={() => router.navigate('/privacy')} />
      </View>
    </View>
  );
}
