import { expect, test } from 'vitest';
import { getYearlySavingPercentage } from './getYearlySavingPercentage';

const MONTHLY_OFFER = { plan: 'monthly', price: 4.99 } as const;

test('rounds a saving of 49.9% down', () => {
  expect(getYearlySavingPercentage([MONTHLY_OFFER, { plan: 'yearly', price: 29.99 }])).toBe(49);
});

test('returns 0 when the yearly plan costs more than 12 months', () => {
  expect(getYearlySavingPercentage([MONTHLY_OFFER, { plan: 'yearly', price: 69.99 }])).toBe(0);
});

test('returns 0 without a monthly offer', () => {
  expect(getYearlySavingPercentage([{ plan: 'yearly', price: 29.99 }])).toBe(0);
});
