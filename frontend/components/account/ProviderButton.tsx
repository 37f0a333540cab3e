import type { IdentityProvider } from '@lapidex/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { AppText, TONE_COLORS } from '@/components/ui/AppText';
import { ProviderLogo } from './ProviderLogo';
import { PROVIDER_NAMES } from './providerNames';

/** Each provider prescribes its button's colors. */
const PROVIDER_STYLES = {
  apple: { containerClass: 'bg-black', tone: 'inverse' },
  google: { containerClass: 'border border-border-strong bg-surface', tone: 'default' },
} as const;

interface ProviderButtonProps {
  provider: IdentityProvider;
  isLoading: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  isLoading,
  disabled,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { containerClass, tone } = PROVIDER_STYLES[provider];
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-control flex-row items-center justify-center gap-2.5 rounded-control px-4 py-2 active:opacity-70 ${containerClass}`}
    >
      {isLoading ? <ActivityIndicator color={TONE_COLORS[tone]} /> : <ProviderLogo provider={provider} />}
      <AppText variant="strong" tone={tone} className="shrink">
        Continue with {PROVIDER_NAMES[provider]}
      </AppText>
    </Pressable>
  );
}
