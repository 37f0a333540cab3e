import type { CatalogStone, SearchResult } from '@lapidex/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StoneRow } from './StoneRow';

const TITLE = 'No stones match';
export const UNKNOWN_NAME_MESSAGE = 'Check the spelling, or try a shorter name.';

interface NoMatchesStateProps {
  /** Shown when `suggestions` is empty. */
  message: string;
  suggestions: readonly SearchResult[];
  onSelect: (stone: CatalogStone) => void;
  action?: ButtonProps;
  bottomPadding?: number;
}

/** Suggestions replace the picture and start at the top, where the keyboard does not cover them. */
export function NoMatchesState({
  message,
  suggestions,
  onSelect,
  action,
  bottomPadding,
}: NoMatchesStateProps): ReactElement {
  if (suggestions.length === 0) {
    return (
      <EmptyState
        artwork="basalt"
        title={TITLE}
        message={message}
        action={action}
        bottomPadding={bottomPadding}
      />
    );
  }
  return (
    <ScreenScrollView bottomPadding={bottomPadding}>
      <View className="pt-2">
        <AppText role="heading" variant="section">
          {TITLE}
        </AppText>
        <AppText tone="secondary">Did you mean:</AppText>
      </View>
      <View className="-mx-gutter -mt-2">
        {suggestions.map((suggestion) => (
          <StoneRow key={suggestion.stone.id} {...suggestion} onSelect={onSelect} />
        ))}
      </View>
      {action && <Button variant="muted" {...action} />}
    </ScreenScrollView>
  );
}
