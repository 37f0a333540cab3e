import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { TextButton } from '@/components/ui/TextButton';

export function LegalLinks(): ReactElement {
  return (
    <>
      <TextButton label="Terms" size="small" onPress={() => router.navigate('/terms')} />
      <TextButton label="Privacy" size="small" onPress={() => router.navigate('/privacy')} />
    </>
  );
}
