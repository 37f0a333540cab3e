import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAppStore } from '@/hooks/useApplication';
import type { Plan } from '@/services/billing/billing';
import { getYearlySavingPercentage } from '@/services/billing/getYearlySavingPercentage';
import { OfferCard } from './OfferCard';
import { PLAN_TERMS } from './planTerms';

const PLAN_ORDER: Plan[] = ['yearly', 'monthly'];

function OfferSkeleton(): ReactElement {
  return (
    <View accessible aria-busy aria-label="Loading prices" className="gap-3">
      <View className="flex-row gap-3">
        {PLAN_ORDER.map((plan) => (
          <View key={plan} className="flex-1">
            <Skeleton className="h-[92px] rounded-card" />
          </View>
        ))}
      </View>
      <Skeleton className="h-control rounded-control" />
      <Skeleton className="mx-8 h-8 rounded-control" />
    </View>
  );
}

export function OfferPicker(): ReactElement {
  const { offers, runningOperation, purchaseOffer } = useAppStore('billing', (state) => state);
  const [selectedPlan, setSelectedPlan] = useState<Plan>();
  const orderedOffers = PLAN_ORDER.flatMap((plan) => offers.filter((offer) => offer.plan === plan));
  const selectedOffer = orderedOffers.find(({ plan }) => plan === selectedPlan) ?? orderedOffers[0];

  function selectPlan(plan: Plan): void {
    void selectionAsync();
    setSelectedPlan(plan);
  }

  if (!selectedOffer) return <OfferSkeleton />;
  const { period } = PLAN_TERMS[selectedOffer.plan];
  return (
    <>
      <View role="radiogroup" aria-label="Plan" className="flex-row flex-wrap gap-3">
        {orderedOffers.map((offer) => (
          <OfferCard
            key={offer.id}
            offer={offer}
            savingPercentage={offer.plan === 'yearly' ? getYearlySavingPercentage(offers) : 0}
            isSelected={offer === selectedOffer}
            disabled={runningOperation !== null}
            onPress={() => selectPlan(offer.plan)}
          />
        ))}
      </View>
      <Button
        label={runningOperation === 'purchase' ? 'Purchasing…' : 'Subscribe'}
        variant="accent"
        isLoading={runningOperation === 'purchase'}
        disabled={runningOperation === 'restore'}
        onPress={() => purchaseOffer(selectedOffer.id)}
      />
      <AppText variant="caption" tone="secondary" className="text-center">
        Billed {selectedOffer.displayPrice} now. Renews automatically every {period} until you cancel in your
        store settings.
      </AppText>
    </>
  );
}
