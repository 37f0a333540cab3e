import type { ReactElement } from 'react';
import { FlatList, Pressable } from 'react-native';
import { openStoneProfile } from '@/components/stone/openStoneProfile';
import { StoneThumbnail } from '@/components/stone/StoneThumbnail';
import { AppText } from '@/components/ui/AppText';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/constants/theme';
import { useStone } from '@/hooks/useCatalog';

function VarietyTile({ stoneId }: { stoneId: string }): ReactElement {
  const stone = useStone(stoneId);
  return (
    <Pressable
      role="link"
      onPress={() => openStoneProfile(stoneId)}
      className="w-[100px] gap-1.5 active:opacity-70"
    >
      <StoneThumbnail stone={stone} className="h-[100px] rounded-card" />
      <AppText variant="smallStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {stone?.name}
      </AppText>
    </Pressable>
  );
}

/** A row of linked tiles that scrolls from edge to edge of the screen. */
export function VarietyStrip({ stoneIds }: { stoneIds: readonly string[] }): ReactElement {
  return (
    <FlatList
      horizontal
      data={stoneIds}
      keyExtractor={(stoneId) => stoneId}
      renderItem={({ item: stoneId }) => <VarietyTile stoneId={stoneId} />}
      initialNumToRender={4}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -spacing.gutter }}
      contentContainerStyle={{ gap: 10, paddingHorizontal: spacing.gutter }}
    />
  );
}
