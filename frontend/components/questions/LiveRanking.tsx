import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import type { Match } from '@/components/scan/useScanResult';
import { StoneThumbnail } from '@/components/stone/StoneThumbnail';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatPercentage } from '@/utils/format';

/** The matches as compact rows, which slide when an answer re-ranks them. */
export function LiveRanking({ matches }: { matches: readonly Match[] }): ReactElement {
  return (
    <View className="mt-2 gap-2.5">
      <AppText role="heading" variant="label" tone="secondary">
        Ranking so far
      </AppText>
      {matches.map(({ stone, score }) => (
        <Animated.View key={stone.id} layout={LinearTransition}>
          <View testID={`ranking-${stone.id}`} className="flex-row items-center gap-3">
            <StoneThumbnail stone={stone} className="h-12 w-12 rounded-tile" />
            <View className="flex-1 gap-1.5">
              <View className="flex-row gap-2">
                <AppText variant="strong" className="flex-1">
                  {stone.name}
                </AppText>
                <AppText variant="strong">{formatPercentage(score)}</AppText>
              </View>
              <ProgressBar fraction={score} accessibilityLabel={`${stone.name} match`} />
            </View>
          </View>
        </Animated.View>
      ))}
    </View>
  );
}
