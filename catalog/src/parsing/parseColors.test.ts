import { describe, expect, test } from 'vitest';
import { parseColors, parseStreak } from './parseColors.ts';

describe('parseColors', () => {
  test('maps synonyms to the vocabulary, in order', () => {
    expect(parseColors('Colourless, lilac, grey or beige')).toEqual(['colorless', 'purple', 'gray', 'tan']);
  });

  test('takes the last word of a compound color', () => {
    expect(parseColors('Yellow-green to brownish black')).toEqual(['green', 'black']);
  });

  test.each([
    'Black; red to brown in transmitted light',
    'Black, grey in reflected light',
    'Black. In thin section, green or brown',
    'Black with red internal reflections',
    'Black, white (in reflected light)',
  ])('ignores the microscope color in "%s"', (text) => {
    expect(parseColors(text)).toEqual(['black']);
  });

  test('finds no color when only a microscope color is given', () => {
    expect(parseColors('Creamy white in reflected light')).toEqual([]);
  });

  test('ignores tarnish', () => {
    expect(parseColors('white, tarnishes light brownish grey')).toEqual(['white']);
  });
});

describe('parseStreak', () => {
  test.each([
    ['white to light green[2]', 'White to pale green', ['white', 'green']],
    ['Colourless', 'White', ['white']],
    ['red-brown', 'Reddish brown', ['red-brown']],
    ['Dark grey', 'Dark gray', ['black']],
  ])('rewrites "%s"', (sourceText, text, colors) => {
    expect(parseStreak(sourceText)).toEqual({ text, colors });
  });

  test.each(['none', 'Not reported'])('finds no streak in "%s"', (text) => {
    expect(parseStreak(text)).toBeUndefined();
  });
});
