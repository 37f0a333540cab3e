const path = require('node:path');
const { colors, fonts, radii, spacing } = require('./constants/theme.ts');

function convertToPixels(tokens) {
  return Object.fromEntries(Object.entries(tokens).map(([name, points]) => [name, `${points}px`]));
}

module.exports = {
  content: ['app', 'components'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // Each weight of a bundled font is its own family, so font-bold selects a family instead of a weight.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: fonts,
    extend: { colors, borderRadius: convertToPixels(radii), spacing: convertToPixels(spacing) },
  },
};
