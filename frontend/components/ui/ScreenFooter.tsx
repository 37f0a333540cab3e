import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';

/** Pins a screen's main action under its scrolling body. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  return (
    <View
      className="gap-2 border-t border-border-subtle bg-surface px-gutter pt-3"
      style={{ paddingBottom: useBottomInset() }}
    >
      {children}
    </View>
  );
}
