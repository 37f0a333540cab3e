/** The design tokens. tailwind.config.js reads them, so `colors.accent.text` is also `text-accent-text`. */

export const colors = {
  primary: { DEFAULT: '#1A332E', light: '#3D6559' },
  accent: { DEFAULT: '#D4C19C', tint: '#F6F0E3', text: '#7A6230' },
  surface: {
    DEFAULT: '#FFFFFF',
    subtle: '#F9F9F9',
    muted: '#F3F3F3',
    specimen: '#F3F1EC',
    camera: '#1C1A17',
  },
  border: { DEFAULT: '#E0E0E0', subtle: '#EDEDED', strong: '#8E8E8E' },
  content: { DEFAULT: '#111111', secondary: '#6B6B6B', inverse: '#FFFFFF', 'inverse-secondary': '#D5DEDB' },
  success: { DEFAULT: '#1E7A3C', tint: '#E6F4EA' },
  danger: { DEFAULT: '#B3261E', tint: '#FCE8E6' },
  overlay: 'rgba(10, 16, 14, 0.6)',
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const radii = { control: 10, tile: 12, card: 16, hero: 24, sheet: 28 } as const;

export const spacing = { gutter: 20, touch: 44, control: 48 } as const;

export const shadows = {
  floating: { boxShadow: '0 8px 28px rgba(17, 17, 17, 0.16)' },
  raised: { boxShadow: '0 1px 4px rgba(17, 17, 17, 0.16)' },
} as const;

/** Caps the system text size in chrome of fixed width, such as the tab bar and the camera controls. */
export const COMPACT_FONT_SCALE_LIMIT = 1.2;
