import type { CatalogStone } from '@lapidex/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StoneIllustration } from '@/components/stone/StoneIllustration';
import { StonePhoto } from '@/components/stone/StonePhoto';
import { AppText } from '@/components/ui/AppText';
import { HeroBackground } from '@/components/ui/HeroBackground';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { TOP_BAR_HEIGHT } from './ProfileTopBar';

/** The illustration, with the deployment's photograph beside it when there is one. */
export function ProfileHero({ stone }: { stone: CatalogStone }): ReactElement {
  const insets = useSafeAreaInsets();
  const pictureAreaHeight = useIsCompactHeight() ? 188 : 252;
  // An illustration alone fits between the buttons of the top bar. Two pictures start below them.
  const topMargin = stone.photo ? TOP_BAR_HEIGHT : 8;
  const pictureHeight = pictureAreaHeight - topMargin;

  return (
    <View className="flex-row gap-3 px-gutter pb-10" style={{ paddingTop: insets.top + topMargin }}>
      <HeroBackground centerY="55%" />
      <View className="flex-1 gap-1">
        <StoneIllustration stone={stone} style={{ height: pictureHeight }} />
        <AppText aria-hidden variant="caption" tone="inverseSecondary" className="text-center">
          Illustration
        </AppText>
      </View>
      <StonePhoto stone={stone} height={pictureHeight} creditTone="inverseSecondary" className="flex-1" />
    </View>
  );
}
