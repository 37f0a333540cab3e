import { monthsInYear } from 'date-fns/constants';
import type { Offer } from './billing';

/** Returns what the yearly plan saves over 12 monthly payments, rounded down, or 0 when it saves nothing. */
export function getYearlySavingPercentage(offers: readonly Pick<Offer, 'plan' | 'price'>[]): number {
  const monthlyPrice = offers.find(({ plan }) => plan === 'monthly')?.price;
  const yearlyPrice = offers.find(({ plan }) => plan === 'yearly')?.price;
  if (!monthlyPrice || !yearlyPrice) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearlyPrice) / (monthlyPrice * monthsInYear)));
}
