import type { Color } from '@lapidex/domain';

/** A color as the sources phrase it: "pale yellowish green" has the shade `pale`, the tint `yellow` and the hue `green`. */
export interface ColorPhrase {
  shade?: 'pale' | 'dark';
  tint?: Color;
  hue: Color;
}

const WORDS_BY_COLOR: Record<Color, string[]> = {
  colorless: ['colorless', 'colourless', 'uncolored'],
  white: ['white', 'whitish'],
  gray: ['gray', 'grey', 'grayish', 'greyish'],
  black: ['black', 'blackish'],
  brown: ['brown', 'brownish', 'chocolate'],
  tan: ['tan', 'beige', 'buff', 'cream'],
  red: ['red', 'reddish', 'scarlet', 'crimson', 'vermilion', 'vermillion', 'carmine', 'maroon', 'burgundy'],
  orange: ['orange', 'orangish'],
  yellow: ['yellow', 'yellowish', 'amber', 'ocher', 'ochre', 'honey'],
  green: ['green', 'greenish', 'olive', 'chartreuse'],
  blue: ['blue', 'bluish', 'blueish', 'azure', 'indigo', 'turquoise'],
  purple: ['purple', 'purplish', 'violet', 'lilac', 'lavender', 'mauve'],
  pink: ['pink', 'pinkish', 'rose', 'salmon', 'magenta'],
  gold: ['gold', 'golden', 'brass', 'brassy', 'bronze', 'bronzy'],
  silver: ['silver', 'silvery'],
};
const COLOR_BY_WORD = new Map(
  Object.entries(WORDS_BY_COLOR).flatMap(([color, words]) => words.map((word) => [word, color as Color])),
);

const MICROSCOPE_PATTERN =
  /transmitted|reflected|thin[- ](?:section|splinter|fragment|edge)|polished section|internal reflection|pleochro|polarized/;
/** Remarks on tarnish, alteration and faint tints, up to the end of their clause or list item. */
const REMARK_PATTERN =
  /\b(?:tarnish|becom|turn(?:s|ing)|darken|alter(?:s|ing)|oxidiz|changing|fluoresc).*|\b(?:with|due to)\b[^,]*|[^,]*\b(?:on|upon|after) exposure.*/g;

/** Removes the part of `clause` that describes the mineral under a microscope. */
function removeMicroscopeColors(clause: string, clauseIndex: number): string {
  if (!MICROSCOPE_PATTERN.test(clause)) return clause;
  if (clauseIndex > 0) return '';
  const items = clause.split(/,|\bwith\b/);
  const microscopeItemIndex = items.findIndex((item) => MICROSCOPE_PATTERN.test(item));
  return items.slice(0, microscopeItemIndex).join(',');
}

function parseColorPhrase(text: string): ColorPhrase | undefined {
  const colors = text.split(/[^a-z]+/).flatMap((word) => COLOR_BY_WORD.get(word) ?? []);
  const hue = colors.at(-1);
  if (!hue) return undefined;
  const tint = colors.findLast((color) => color !== hue);
  if (/\b(?:pale|light|faint)\b/.test(text)) return { shade: 'pale', tint, hue };
  return /\b(?:dark|deep)\b/.test(text) ? { shade: 'dark', tint, hue } : { tint, hue };
}

/** Returns the colors of a fresh hand specimen that `text` names, in order. */
export function parseColorPhrases(text: string): ColorPhrase[] {
  return text
    .toLowerCase()
    .replace(/\([^)]*\)/g, (remark) => (/^\((?:in )?(?:reflected|transmitted)/.test(remark) ? remark : ''))
    .split(/[;.\n]/)
    .map(removeMicroscopeColors)
    .flatMap((clause) => clause.replace(REMARK_PATTERN, '').split(/[,/]|\b(?:to|or|and|rarely|also)\b/))
    .flatMap((item) => parseColorPhrase(item) ?? []);
}
