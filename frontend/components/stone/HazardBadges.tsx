import { type Hazard, isSeriousHazard } from '@lapidex/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { HAZARD_TERMS } from '@/constants/hazardTerms';

export function HazardBadges({ hazards }: { hazards: readonly Hazard[] }): ReactElement | null {
  if (hazards.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {hazards.map((hazard) => (
        <Badge
          key={hazard}
          label={HAZARD_TERMS[hazard].label}
          tone={isSeriousHazard(hazard) ? 'danger' : 'accent'}
          icon={TriangleAlert}
        />
      ))}
    </View>
  );
}
