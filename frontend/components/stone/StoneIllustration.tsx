import type { CatalogStone } from '@lapidex/domain';
import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { useApplication } from '@/hooks/useApplication';
import { useThumbnailUri } from '@/hooks/useThumbnailUri';
import { getCatalogImageUrl } from '@/services/catalog/catalog';

interface StoneIllustrationProps {
  stone: CatalogStone;
  style: ImageStyle;
}

/** The large illustration, cached on disk once viewed. The thumbnail is the placeholder until then, and offline. */
export function StoneIllustration({ stone, style }: StoneIllustrationProps): ReactElement {
  const { services } = useApplication();
  return (
    <Image
      accessible
      accessibilityLabel={`Illustration of ${stone.name}`}
      source={{ uri: getCatalogImageUrl(services.backendUrl, stone.imageKey) }}
      placeholder={{ uri: useThumbnailUri(stone) }}
      recyclingKey={stone.imageKey}
      cachePolicy="memory-disk"
      contentFit="contain"
      placeholderContentFit="contain"
      style={style}
    />
  );
}
