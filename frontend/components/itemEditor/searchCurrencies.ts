import { foldText } from '@lapidex/domain';
import { type CurrencyCodeRecord, data as ISO_CURRENCIES } from 'currency-codes';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD'];

/** The codes that ISO 4217 gives to metals, funds and units of account, in which nobody buys a stone. */
const EXCLUDED_CODE_PATTERN =
  /^(BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW]|XA[GU]|XB[A-D]|XDR|XP[DT]|XSU|XTS|XUA|XXX)$/;

const CURRENCIES = ISO_CURRENCIES.filter(({ code }) => !EXCLUDED_CODE_PATTERN.test(code));

/** Matches codes, names and countries. The order is an exact code, `selectedCode`, the common ones, the rest. */
export function searchCurrencies(query: string, selectedCode: string | null): CurrencyCodeRecord[] {
  const foldedQuery = foldText(query).trim();
  const leadingCodes = [foldedQuery.toUpperCase(), selectedCode, ...COMMON_CODES];

  function getRank({ code }: CurrencyCodeRecord): number {
    return leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length;
  }

  return CURRENCIES.filter(({ code, currency, countries }) =>
    foldText([code, currency, ...countries].join(' ')).includes(foldedQuery),
  ).sort((first, second) => getRank(first) - getRank(second));
}
