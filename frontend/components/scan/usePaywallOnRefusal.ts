import { useEffect, useRef } from 'react';
import { openPaywall } from '@/components/paywall/openPaywall';
import { requiresPremium, type Scan } from '@/services/scan/scan';

/** Opens the Paywall when the backend answers the open scan with a 402, but not when a refused scan is reopened. */
export function usePaywallOnRefusal({ failure }: Scan): void {
  const previousFailure = useRef(failure);
  useEffect(() => {
    if (failure !== previousFailure.current && requiresPremium({ failure })) {
      openPaywall(failure === 'quotaExceeded' ? 'quota' : 'angle');
    }
    previousFailure.current = failure;
  }, [failure]);
}
