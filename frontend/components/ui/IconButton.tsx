import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { colors } from '@/constants/theme';

const VARIANTS = {
  muted: { containerClass: 'bg-surface-muted', iconColor: colors.content.DEFAULT },
  primary: { containerClass: 'bg-primary', iconColor: colors.content.inverse },
  accent: { containerClass: 'bg-accent', iconColor: colors.primary.DEFAULT },
  overlay: { containerClass: 'bg-overlay', iconColor: colors.content.inverse },
  plain: { containerClass: '', iconColor: colors.content.DEFAULT },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'muted',
  disabled = false,
}: IconButtonProps): ReactElement {
  const { containerClass, iconColor } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-60 ${containerClass} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon size={21} color={iconColor} />
    </Pressable>
  );
}
