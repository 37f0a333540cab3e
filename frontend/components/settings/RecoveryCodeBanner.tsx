import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useAppStore } from '@/hooks/useApplication';

/** Renders nothing unless the user has a recovery code left to save. */
export function RecoveryCodeBanner(): ReactElement | null {
  const hasUnsavedCode = useAppStore('session', (state) => state.recoveryCode !== null);
  if (!hasUnsavedCode) return null;
  return (
    <Banner
      icon={KeyRound}
      title="Save your recovery code"
      message="You need it to reset your password."
      action={{ label: 'Show', onPress: () => router.navigate('/recovery-code') }}
    />
  );
}
