import { FREE_SCANS_PER_MONTH } from '@lapidex/domain';
import Crown from 'lucide-react-native/icons/crown';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAppStore } from '@/hooks/useApplication';
import { useScanQuota } from '@/hooks/useScanQuota';
import { selectHasUnverifiedPurchase } from '@/store/entitlementStore';
import { openPaywall } from './openPaywall';
import { BLOCKER_NOTICES } from './paywallNotices';
import { StatusHeading } from './StatusHeading';
import { useQuotaResetDate } from './useQuotaResetDate';

export function FreePlanSummary(): ReactElement {
  const { usedScanCount } = useScanQuota();
  const resetDate = useQuotaResetDate();
  const hasUnverifiedPurchase = useAppStore('entitlement', selectHasUnverifiedPurchase);

  if (hasUnverifiedPurchase) return <StatusHeading {...BLOCKER_NOTICES.unverifiedPurchase} />;
  return (
    <>
      <StatusHeading
        icon={Gem}
        title="Free plan"
        message={`${usedScanCount} of ${FREE_SCANS_PER_MONTH} scans used this month`}
      />
      <ProgressBar fraction={usedScanCount / FREE_SCANS_PER_MONTH} accessibilityLabel="Free scans used" />
      <AppText variant="caption" tone="secondary" className="-mt-1">
        Resets on {resetDate}
      </AppText>
      <Button label="Upgrade to Premium" icon={Crown} onPress={() => openPaywall('upgrade')} />
    </>
  );
}
