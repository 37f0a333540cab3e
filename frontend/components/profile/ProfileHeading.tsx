import type { CatalogStone } from '@lapidex/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openStoneProfile } from '@/components/stone/openStoneProfile';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { STONE_TYPE_TERMS } from '@/constants/geologyTerms';
import { useStone } from '@/hooks/useCatalog';

export function ProfileHeading({ stone }: { stone: CatalogStone }): ReactElement {
  const parentStone = useStone(stone.parentId);
  const typeLabel = STONE_TYPE_TERMS[stone.stoneType].label;
  return (
    <View className="items-start gap-0.5">
      <AppText role="heading" variant="title" className="max-w-full">
        {stone.name}
      </AppText>
      <AppText tone="secondary">
        {typeLabel === stone.family ? typeLabel : `${typeLabel} · ${stone.family}`}
      </AppText>
      {stone.aliases.length > 0 && (
        <AppText variant="small" tone="secondary">
          Also: {stone.aliases.join(', ')}
        </AppText>
      )}
      {parentStone && (
        <Chip
          label={`A kind of ${parentStone.name.toLowerCase()}`}
          trailingIcon={ChevronRight}
          onPress={() => openStoneProfile(parentStone.id)}
        />
      )}
    </View>
  );
}
