import { collectionItemFieldsSchema } from './collectionItem.ts';

/** `errorMessage` is written for users. `cost` is null for an empty input. */
type CostResult = { cost: number | null } | { errorMessage: string };

const MAX_DECIMAL_PLACES = 4;
const MALFORMED_MESSAGE = 'Enter an amount such as 12.50.';

/** An amount between two optional currency labels. Spaces and apostrophes can separate its thousands. */
const LABELED_AMOUNT_PATTERN = /^(\D*?)([.,]?\d(?:[\d.,'’ ]*\d)?)(?:[.,][-–]?)?(\D*)$/;
/** The separator of `1,250` or `1.250` can mark thousands or decimals. */
const AMBIGUOUS_AMOUNT_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_AMOUNT_PATTERN = /^(?<integer>\d*)(?:[.,](?<fraction>\d+))?$/;
/** The decimal mark differs from the group separator. Inner groups have two digits in India: `1,23,456`. */
const GROUPED_AMOUNT_PATTERN =
  /^(?<integer>[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](?<fraction>\d+))?$/;

/** Also converts the digits and separators of Arabic and Persian keypads, which offer no Latin ones. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٫', '.')
    .replaceAll('٬', ' ')
    .trim();
}

/** Accepts the code of `currency`, and its symbol with or without a country prefix: `CA$` or `$`. */
function isCurrencyLabel(label: string, currency: string): boolean {
  const symbol = (0).toLocaleString('en-US', { style: 'currency', currency }).replace(/[\d.\s]/g, '');
  return [currency, symbol, symbol.replace(/[A-Z]/g, '')].includes(label.toUpperCase());
}

/** Returns the text that `parseCost` reads as `cost`. It never has three decimals, which can be ambiguous. */
export function formatCostInput(cost: number | null): string {
  if (cost === null) return '';
  if (Number.isInteger(cost)) return String(cost);
  return Number(cost.toFixed(2)) === cost ? cost.toFixed(2) : cost.toFixed(MAX_DECIMAL_PLACES);
}

function describeAmbiguity(amount: string): string {
  const asThousands = amount.replace(/[.,]/, '');
  const asDecimals = formatCostInput(Number(amount.replace(',', '.')));
  return `${amount} can be read two ways. Type ${asThousands} or ${asDecimals}.`;
}

function parseAmount(amount: string): CostResult {
  if (AMBIGUOUS_AMOUNT_PATTERN.test(amount)) return { errorMessage: describeAmbiguity(amount) };
  const match = UNGROUPED_AMOUNT_PATTERN.exec(amount) ?? GROUPED_AMOUNT_PATTERN.exec(amount);
  if (!match?.groups) return { errorMessage: MALFORMED_MESSAGE };

  const { integer, fraction = '0' } = match.groups;
  if (fraction.length > MAX_DECIMAL_PLACES) {
    return { errorMessage: `Use ${MAX_DECIMAL_PLACES} decimal places or fewer.` };
  }
  const cost = Number(`${integer.replace(/\D/g, '')}.${fraction}`);
  const { error } = collectionItemFieldsSchema.shape.cost.safeParse(cost);
  return error ? { errorMessage: error.issues[0].message } : { cost };
}

/** Reads a typed or pasted amount in the ISO 4217 `currency`, with a decimal point or a decimal comma. */
export function parseCost(text: string, currency: string): CostResult {
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') return { cost: null };
  const match = LABELED_AMOUNT_PATTERN.exec(normalizedText);
  if (!match) return { errorMessage: MALFORMED_MESSAGE };

  const [, prefix, amount, suffix] = match;
  const label = (prefix + suffix).trim();
  if (/[-−–(]/.test(prefix)) return { errorMessage: "The cost can't be negative." };
  if (label !== '' && !isCurrencyLabel(label, currency)) {
    return { errorMessage: `Enter only the amount in ${currency}, without “${label}”.` };
  }
  return parseAmount(amount);
}
