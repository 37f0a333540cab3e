import { type ReactElement, useEffect } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useApplication';
import { OUTCOME_NOTICES } from './paywallNotices';

/** Explains the last purchase or restore, or why this device's active subscription grants nothing. */
export function OutcomeBanner(): ReactElement | null {
  const outcome = useAppStore('billing', (state) => state.outcome);
  const clearOutcome = useAppStore('billing', (state) => state.clearOutcome);
  const verificationFailure = useAppStore('entitlement', (state) =>
    state.storeSubscription?.isActive ? state.verificationFailure : null,
  );
  const outcomeNotice = outcome && OUTCOME_NOTICES[outcome];
  const verificationNotice = verificationFailure && OUTCOME_NOTICES[verificationFailure];
  const notice = outcomeNotice ?? verificationNotice;

  useEffect(() => () => clearOutcome(), [clearOutcome]);

  useAnnouncement(notice?.message);

  return notice && <Banner {...notice} />;
}
