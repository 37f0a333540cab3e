import type { Color, StreakColor } from '@lapidex/domain';

/** The swatch of each stone color and streak color. These depict stones, so they are not theme tokens. */
export const COLOR_SWATCHES: Record<Color | StreakColor, string> = {
  colorless: '#E8F1F4',
  white: '#FFFFFF',
  gray: '#8F9194',
  black: '#1F2022',
  brown: '#7A4E2D',
  tan: '#D2B48C',
  red: '#C0302B',
  orange: '#E8842A',
  yellow: '#F2CE3A',
  green: '#2E9B5E',
  blue: '#2F6FD0',
  purple: '#7B3FB5',
  pink: '#F0A1B8',
  gold: '#C9A43A',
  silver: '#C3C7CC',
  'red-brown': '#8C3B26',
};
