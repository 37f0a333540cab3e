import { capitalizeText, type Color, COLORS } from '@lapidex/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ColorSwatch } from '@/components/stone/ColorSwatch';
import { AppText } from '@/components/ui/AppText';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/theme';

const MAX_COLOR_COUNT = 2;

interface ColorOptionsProps {
  selectedColors: readonly Color[];
  onChange: (colors: Color[]) => void;
}

/** A grid of swatches. Selecting one more than `MAX_COLOR_COUNT` deselects the earliest. */
export function ColorOptions({ selectedColors, onChange }: ColorOptionsProps): ReactElement {
  function toggleColor(color: Color): void {
    if (selectedColors.includes(color))
      onChange(selectedColors.filter((selectedColor) => selectedColor !== color));
    else onChange([...selectedColors, color].slice(-MAX_COLOR_COUNT));
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {COLORS.map((color) => {
        const isSelected = selectedColors.includes(color);
        return (
          <Pressable
            key={color}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => toggleColor(color)}
            className="w-1/3 p-1 active:opacity-70"
          >
            <View
              className={`grow items-center gap-1.5 rounded-card border-2 py-2.5 ${isSelected ? 'border-primary bg-accent-tint' : 'border-surface-subtle bg-surface-subtle'}`}
            >
              <ColorSwatch color={color} size={40} />
              <AppText variant="smallStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
                {capitalizeText(color)}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
