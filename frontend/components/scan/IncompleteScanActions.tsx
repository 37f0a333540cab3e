import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { openPaywall } from '@/components/paywall/openPaywall';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useApplication } from '@/hooks/useApplication';
import { useScanQuota } from '@/hooks/useScanQuota';
import type { Scan } from '@/services/scan/scan';

/** The ways forward from a scan that is pending or has failed. */
export function IncompleteScanActions({ scan }: { scan: Scan }): ReactElement {
  const { scanQueue, services } = useApplication();
  const { hasRemainingScans } = useScanQuota();
  const isPending = scan.status === 'pending';

  function retryScan(): void {
    services.network.refreshReachability();
    void scanQueue.retryScan(scan.id);
  }

  function getRecoveryAction(): ButtonProps {
    if (scan.failure === 'invalidPhoto')
      return { label: 'Take a new photo', onPress: () => router.replace('/camera') };
    if (scan.failure === 'angleLimitExceeded')
      return { label: 'See Premium', onPress: () => openPaywall('angle') };
    if (scan.failure === 'quotaExceeded' && !hasRemainingScans)
      return { label: 'See Premium', onPress: () => openPaywall('quota') };
    return { label: 'Try again', onPress: retryScan };
  }

  return (
    <ScreenFooter>
      <Button variant={isPending ? 'muted' : 'primary'} {...getRecoveryAction()} />
      <Button
        label="Identify without a photo"
        icon={ListChecks}
        variant={isPending ? 'primary' : 'muted'}
        onPress={() => router.navigate({ pathname: '/describe', params: { scanId: scan.id } })}
      />
    </ScreenFooter>
  );
}
