import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/useApplication';
import { FreePlanSummary } from './FreePlanSummary';
import { PremiumPlanSummary } from './PremiumPlanSummary';

/** The subscription's state in Settings. */
export function SubscriptionCard(): ReactElement {
  const tier = useAppStore('entitlement', (state) => state.tier);
  return (
    <View className="gap-3 rounded-card border border-accent bg-accent-tint p-4">
      {tier === 'premium' ? <PremiumPlanSummary /> : <FreePlanSummary />}
    </View>
  );
}
