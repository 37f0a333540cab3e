import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { TextButton } from '@/components/ui/TextButton';
import { useAppStore } from '@/hooks/useApplication';
import { selectHasUnverifiedPurchase } from '@/store/entitlementStore';
import { BlockerNotice } from './BlockerNotice';
import { OfferPicker } from './OfferPicker';
import { OutcomeBanner } from './OutcomeBanner';
import type { PurchaseBlocker } from './paywallNotices';

function usePurchaseBlocker(): PurchaseBlocker | null {
  const hasUnverifiedPurchase = useAppStore('entitlement', selectHasUnverifiedPurchase);
  const isOnline = useAppStore('network', (state) => state.isOnline);
  const offersStatus = useAppStore('billing', (state) => state.offersStatus);
  if (hasUnverifiedPurchase) return 'unverifiedPurchase';
  if (offersStatus === 'unavailable') return 'storeUnavailable';
  if (!isOnline) return 'offline';
  return offersStatus === 'failed' ? 'offersFailed' : null;
}

export function Checkout({ onRetry }: { onRetry: () => Promise<void> }): ReactElement {
  const blocker = usePurchaseBlocker();
  const runningOperation = useAppStore('billing', (state) => state.runningOperation);
  const restorePurchases = useAppStore('billing', (state) => state.restorePurchases);

  return (
    <>
      <View className="gap-3">
        <OutcomeBanner />
        {blocker ? <BlockerNotice blocker={blocker} onRetry={onRetry} /> : <OfferPicker />}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-5">
        <TextButton
          label={runningOperation === 'restore' ? 'Restoring…' : 'Restore purchases'}
          size="small"
          disabled={runningOperation !== null || blocker === 'offline' || blocker === 'storeUnavailable'}
          onPress={restorePurchases}
          className="min-w-[120px]"
        />
        <LegalLinks />
      </View>
    </>
  );
}
