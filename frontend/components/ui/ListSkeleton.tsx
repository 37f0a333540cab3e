import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from './Skeleton';

const ROW_COUNT = 6;

/** The loading state of a screen's body. */
export function ListSkeleton(): ReactElement {
  return (
    <View accessible aria-busy aria-label="Loading" className="flex-1 gap-4 overflow-hidden px-gutter pt-2">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-[60px] w-[60px] rounded-tile" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-2/5 rounded-full" />
          </View>
        </View>
      ))}
    </View>
  );
}
