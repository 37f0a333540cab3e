import type { Plan } from '@/services/billing/billing';

export const PLAN_TERMS: Record<Plan, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};
