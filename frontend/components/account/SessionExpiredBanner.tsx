import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useAppStore } from '@/hooks/useApplication';
import { selectIsSessionExpired } from '@/store/sessionStore';
import { openSignIn } from './openSignIn';

/** Renders nothing unless the session has expired. */
export function SessionExpiredBanner(): ReactElement | null {
  const isSessionExpired = useAppStore('session', selectIsSessionExpired);
  if (!isSessionExpired) return null;
  return (
    <Banner
      icon={ClockAlert}
      title="Sign in again to sync"
      message="Your stones are safe on this phone."
      action={{ label: 'Sign in', onPress: openSignIn }}
    />
  );
}
