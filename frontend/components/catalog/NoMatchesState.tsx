import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ButtonProps } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';

interface NoMatchesStateProps {
  /** Shown when `spellings` is empty. */
  message: string;
  spellings: readonly string[];
  onSelectSpelling: (spelling: string) => void;
  action?: ButtonProps;
  bottomPadding?: number;
}

export const UNKNOWN_NAME_MESSAGE = 'Check the spelling, or try a shorter name.';

export function NoMatchesState({
  message,
  spellings,
  onSelectSpelling,
  ...emptyStateProps
}: NoMatchesStateProps): ReactElement {
  return (
    <EmptyState
      artwork="basalt"
      title="No stones match"
      message={spellings.length > 0 ? 'Did you mean:' : message}
      {...emptyStateProps}
    >
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {spellings.map((spelling) => (
          <Chip key={spelling} label={spelling} onPress={() => onSelectSpelling(spelling)} />
        ))}
      </View>
    </EmptyState>
  );
}
