import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';

const TILE_COUNT = 6;

export function GridSkeleton(): ReactElement {
  return (
    <View
      accessible
      aria-busy
      aria-label="Loading"
      className="flex-1 flex-row flex-wrap overflow-hidden px-3.5 pt-2"
    >
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <View key={index} className="w-1/2 gap-2 px-1.5 pb-5">
          <Skeleton className="aspect-square rounded-card" />
          <Skeleton className="h-4 w-3/4 rounded-full" />
        </View>
      ))}
    </View>
  );
}
