const SUBSCRIPTS = { plain: '0123456789+-x().', converted: '₀₁₂₃₄₅₆₇₈₉₊₋ₓ₍₎.' };
const SUPERSCRIPTS = { plain: '0123456789+-', converted: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻' };
const FORMULA_PATTERN = /^[A-Za-z0-9()[\]{},.·☐–₀-₉₊₋ₓ₍₎⁰¹²³⁴-⁹⁺⁻]+$/;
/** A digit on the baseline is valid only in the coefficient after "·". */
const LOST_SUBSCRIPT_PATTERN = /[A-Za-z)\]]\d/;

function convertCharacters(text: string, { plain, converted }: typeof SUBSCRIPTS): string {
  return [...text].map((character) => converted[plain.indexOf(character)] ?? '?').join('');
}

/**
 * Converts a formula in HTML or Unicode to Unicode, without a trailing condition such as "(x ≈ 0.2)". Returns
 * undefined when it is malformed or needs a character that Unicode has no subscript for.
 */
export function parseFormula(text: string): string | undefined {
  const formula = text
    .replace(/<sub>(.*?)<\/sub>/g, (_tag, content: string) => convertCharacters(content, SUBSCRIPTS))
    .replace(/<sup>(.*?)<\/sup>/g, (_tag, content: string) => convertCharacters(content, SUPERSCRIPTS))
    .replace(/<\/?i>/g, '')
    .replace(/\s\([^()]*[=≈<≤~?][^()]*\)$/, '')
    .replace(/\s/g, '')
    .replace(/[□◻]/g, '☐')
    .replace(/[•∙⋅*]/g, '·')
    .replace(/(\d)-(\d)/g, '$1–$2');
  const isBalanced = formula.split(/[([{]/).length === formula.split(/[)\]}]/).length;
  return isBalanced && FORMULA_PATTERN.test(formula) && !LOST_SUBSCRIPT_PATTERN.test(formula)
    ? formula
    : undefined;
}

/** Returns a Nickel-Strunz code such as "8.BB.30", or the leading part of one that `text` gives. */
export function parseStrunzCode(text: string): string | undefined {
  return /^0?((?:10|[1-9])\.(?:[A-Z]{2}\.\d\d|[A-Z]{0,2}))/.exec(text)?.[1];
}
