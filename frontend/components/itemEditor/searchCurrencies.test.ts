import { expect, test } from 'vitest';
import { searchCurrencies } from './searchCurrencies';

test('lists the selected currency first', () => {
  expect(searchCurrencies('', 'NOK')[0].code).toBe('NOK');
});

test.each([
  [' chf ', 'CHF'],
  ['yen', 'JPY'],
  ['Poland', 'PLN'],
])('finds %j as %s', (query, expectedCode) => {
  expect(searchCurrencies(query, 'USD')[0].code).toBe(expectedCode);
});

test('omits the codes of precious metals', () => {
  expect(searchCurrencies('platinum', 'USD')).toEqual([]);
});
