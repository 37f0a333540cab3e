import type { SyncState } from '@lapidex/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { shadows } from '@/constants/theme';
import { SYNC_BADGES } from './syncBadges';

/** Floats over the top left corner of an item's cover. */
export function ItemSyncBadge({ syncState }: { syncState: SyncState }): ReactElement {
  return (
    <View className="absolute left-2.5 top-2.5 max-w-[86%] rounded-full" style={shadows.raised}>
      <Badge {...SYNC_BADGES[syncState]} />
    </View>
  );
}
