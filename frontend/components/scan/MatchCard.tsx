import { formatHardness } from '@lapidex/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { HazardBadges } from '@/components/stone/HazardBadges';
import { openStoneProfile } from '@/components/stone/openStoneProfile';
import { StonePhoto } from '@/components/stone/StonePhoto';
import { StoneThumbnail } from '@/components/stone/StoneThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { TextButton } from '@/components/ui/TextButton';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatPercentage } from '@/utils/format';
import { TraitReasons } from './TraitReasons';
import type { Match } from './useScanResult';

interface MatchCardProps {
  match: Match;
  isChosen: boolean;
  onChoose: () => void;
  /** Marks the top match, which is shown larger. */
  overline?: string;
  onCompare?: () => void;
}

export function MatchCard({ match, isChosen, onChoose, overline, onCompare }: MatchCardProps): ReactElement {
  const { stone } = match;
  const isLargeText = useIsLargeText();
  return (
    <View
      testID={`match-${stone.id}`}
      className={`gap-2.5 rounded-card border bg-surface px-3.5 pb-1.5 pt-3.5 ${overline ? 'border-accent' : 'border-border'}`}
    >
      <Pressable
        role="button"
        accessibilityHint="Opens its profile"
        onPress={() => openStoneProfile(stone.id)}
        className={`gap-3 active:opacity-70 ${isLargeText ? '' : 'flex-row items-center'}`}
      >
        <StoneThumbnail
          stone={stone}
          className={`rounded-tile ${overline ? 'h-[72px] w-[72px]' : 'h-14 w-14'}`}
        />
        <View className={isLargeText ? '' : 'flex-1'}>
          {overline !== undefined && (
            <AppText variant="label" tone="accent">
              {overline}
            </AppText>
          )}
          <AppText variant={overline ? 'section' : 'strong'}>{stone.name}</AppText>
          <View className="flex-row flex-wrap gap-x-2.5">
            <AppText variant="caption" tone="secondary">
              {stone.family}
            </AppText>
            <AppText variant="caption">Hardness {formatHardness(stone)}</AppText>
          </View>
        </View>
        <View className={`items-end ${isLargeText ? 'absolute right-0' : ''}`}>
          <AppText
            variant={overline ? 'heading' : 'section'}
            tone="primary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {formatPercentage(match.score)}
          </AppText>
          <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            match
          </AppText>
        </View>
      </Pressable>
      {overline !== undefined && <StonePhoto stone={stone} height={180} />}
      <AppText variant={overline ? 'body' : 'small'}>{stone.recognitionTips[0]}</AppText>
      <HazardBadges hazards={stone.hazards} />
      <TraitReasons reasons={match.reasons} />
      <View className="flex-row flex-wrap items-center gap-x-4 border-t border-border-subtle pt-1.5">
        <TextButton label="Profile" size="small" onPress={() => openStoneProfile(stone.id)} />
        {onCompare && <TextButton label="Compare" size="small" onPress={onCompare} />}
        <View className="grow items-end">
          <Chip
            role="radio"
            label={isChosen ? 'Your pick' : 'This is it'}
            accessibilityLabel={`This is it: ${stone.name}`}
            trailingIcon={isChosen ? CircleCheck : Circle}
            isSelected={isChosen}
            onPress={onChoose}
          />
        </View>
      </View>
    </View>
  );
}
