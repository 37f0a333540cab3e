import type { Color, StreakColor } from '@lapidex/domain';
import { compact, uniq, upperFirst } from 'es-toolkit';
import { parseColorPhrases, type ColorPhrase } from './colorPhrases.ts';

const MAXIMUM_COLOR_COUNT = 6;
const MAXIMUM_STREAK_PHRASE_COUNT = 2;

const TINT_ADJECTIVES: Partial<Record<Color, string>> = {
  gray: 'grayish',
  black: 'blackish',
  brown: 'brownish',
  red: 'reddish',
  orange: 'orange',
  yellow: 'yellowish',
  green: 'greenish',
  blue: 'bluish',
  purple: 'purplish',
  pink: 'pinkish',
  gold: 'golden',
  silver: 'silvery',
};

export interface Streak {
  text: string;
  colors: StreakColor[];
}

export function parseColors(text: string): Color[] {
  return uniq(parseColorPhrases(text).map(({ hue }) => hue)).slice(0, MAXIMUM_COLOR_COUNT);
}

function getStreakColor({ shade, tint, hue }: ColorPhrase): StreakColor {
  switch (hue) {
    case 'colorless':
      return 'white';
    case 'white':
      return tint === 'silver' ? 'gray' : 'white';
    case 'gray':
    case 'silver':
      return shade === 'dark' || tint === 'black' ? 'black' : 'gray';
    case 'brown':
      return tint === 'red' ? 'red-brown' : 'brown';
    case 'red':
      return tint === 'brown' ? 'red-brown' : 'red';
    case 'tan':
    case 'gold':
      return 'yellow';
    case 'purple':
      return 'pink';
    default:
      return hue;
  }
}

function formatStreakPhrase({ shade, tint, hue }: ColorPhrase): string {
  const tintAdjective = tint && TINT_ADJECTIVES[tint];
  const isWhite = hue === 'white' || hue === 'colorless';
  return compact(isWhite ? [tintAdjective, 'white'] : [shade, tintAdjective, hue]).join(' ');
}

/** Rewrites a streak description in the color vocabulary. A colorless streak is white. */
export function parseStreak(text: string): Streak | undefined {
  const phrases = parseColorPhrases(text).slice(0, MAXIMUM_STREAK_PHRASE_COUNT);
  if (phrases.length === 0) return undefined;
  return {
    text: upperFirst(uniq(phrases.map(formatStreakPhrase)).join(' to ')),
    colors: uniq(phrases.map(getStreakColor)),
  };
}
