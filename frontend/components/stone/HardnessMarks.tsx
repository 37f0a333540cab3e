import { MOHS_MAXIMUM, MOHS_MINIMUM, REFERENCE_HARDNESS } from '@lapidex/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';

const MARKS = [
  // This label shifts left to stay clear of the next one.
  { label: 'Fingernail', hardness: REFERENCE_HARDNESS.fingernail, labelClass: 'mr-9' },
  { label: 'Coin', hardness: REFERENCE_HARDNESS.coin },
  { label: 'Glass', hardness: REFERENCE_HARDNESS.glass },
  { label: 'Quartz', hardness: REFERENCE_HARDNESS.quartz },
];

/** Returns the position of `hardness` along a Mohs scale, from 0 to 100. */
export function getScalePercentage(hardness: number): number {
  return (100 * (hardness - MOHS_MINIMUM)) / (MOHS_MAXIMUM - MOHS_MINIMUM);
}

/** The reference materials under a Mohs scale of the same width. Scaled labels would overlap, so they do not scale. */
export function HardnessMarks(): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none h-6">
      {MARKS.map(({ label, hardness, labelClass }) => (
        <View
          key={label}
          className="absolute -ml-12 w-24 items-center gap-0.5"
          style={{ left: `${getScalePercentage(hardness)}%` }}
        >
          <View className="h-1.5 w-px bg-border-strong" />
          <AppText variant="tab" tone="secondary" allowFontScaling={false} className={labelClass}>
            {label}
          </AppText>
        </View>
      ))}
      <AppText variant="tab" tone="secondary" allowFontScaling={false} className="absolute right-0 top-2">
        Diamond
      </AppText>
    </View>
  );
}
