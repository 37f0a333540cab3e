import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import type { CollectionEntry } from '@/services/collection/collectionEntry';
import { formatCalendarDate } from '@/utils/format';
import { ItemCover } from './ItemCover';
import { openItem } from './itemRoutes';
import { SYNC_BADGES } from './syncBadges';

function describeOrigin({ item }: CollectionEntry): string {
  if (item.foundPlace) return item.foundPlace;
  if (item.giftFrom) return `From ${item.giftFrom}`;
  if (item.foundDate) return formatCalendarDate(item.foundDate);
  return item.notes.trim().split('\n')[0];
}

function getSubtitle(entry: CollectionEntry): string {
  const stoneName = entry.stone?.name === entry.title ? undefined : entry.stone?.name;
  const details = [stoneName, describeOrigin(entry)].filter(Boolean);
  return details.join(' · ') || (entry.stone?.family ?? '');
}

export const ItemTile = memo(function ItemTile({ entry }: { entry: CollectionEntry }): ReactElement {
  const { item, stone, title } = entry;
  const subtitle = getSubtitle(entry);
  const badge = SYNC_BADGES[item.syncState];
  return (
    <Pressable
      role="button"
      testID="item-tile"
      aria-label={[title, subtitle, badge.label].filter(Boolean).join(', ')}
      onPress={() => openItem(item.id)}
      className="px-1.5 pb-4 active:opacity-70"
    >
      <ItemCover photo={item.photos.at(0)} stone={stone} className="aspect-square rounded-card" />
      {item.syncState !== 'synced' && (
        <View className="absolute inset-x-3.5 top-2">
          <Badge {...badge} />
        </View>
      )}
      <AppText variant="strong" numberOfLines={2} className="mt-2">
        {title}
      </AppText>
      <AppText variant="small" tone="secondary" numberOfLines={1}>
        {subtitle}
      </AppText>
    </Pressable>
  );
});
