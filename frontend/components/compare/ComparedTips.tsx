import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProfileSection } from '@/components/profile/ProfileSection';
import { AppText } from '@/components/ui/AppText';
import type { StonePair } from './ComparedStones';

/** The recognition tips of both stones, which are never locked. */
export function ComparedTips({ stones }: { stones: StonePair }): ReactElement {
  return (
    <ProfileSection title="How to recognize them">
      <View className="flex-row gap-3">
        {stones.map((stone, columnIndex) => (
          <View
            key={columnIndex}
            accessible
            aria-label={`${stone.name}: ${stone.recognitionTips.join(' ')}`}
            className="flex-1 gap-2 rounded-card bg-surface-subtle p-3"
          >
            {stone.recognitionTips.map((tip) => (
              <AppText key={tip} variant="small">
                {tip}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </ProfileSection>
  );
}
