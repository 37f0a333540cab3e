/** The background that keeps a contrast of 4.5 with each text tone. */
export const TINT_CLASSES = {
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  danger: 'bg-danger-tint',
  secondary: 'bg-surface-muted',
} as const;

export type TintTone = keyof typeof TINT_CLASSES;
