import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import type { FakeBilling } from '../billing/fakeBilling';
import { BillingControls } from './BillingControls';
import { ServerControls } from './ServerControls';

interface DevMenuProps {
  backendUrl: string;
  billing: FakeBilling;
}

/** Controls the stand-ins. Its handle is narrower than the screen margin, so it covers no control. */
export function DevMenu({ backendUrl, billing }: DevMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  if (isOpen) {
    return (
      <BottomSheet title="Developer menu" onClose={() => setIsOpen(false)}>
        <ScrollView contentContainerClassName="gap-5 px-gutter pb-12 pt-2">
          <BillingControls billing={billing} />
          <ServerControls backendUrl={backendUrl} />
        </ScrollView>
      </BottomSheet>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label="Developer menu"
      onPress={() => setIsOpen(true)}
      className="absolute left-0 top-1/2 h-16 w-3.5 items-center justify-center rounded-r-md bg-border opacity-60 active:opacity-100"
    >
      <AppText variant="tab" allowFontScaling={false} className="text-center">
        {'D\nE\nV'}
      </AppText>
    </Pressable>
  );
}
