import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { getErrorMessage } from '@/services/errorMessages';

interface FatalErrorScreenProps {
  error: unknown;
  retry: () => void;
}

/** Shown when the app cannot start or a screen throws. The props are those of expo-router's error boundary. */
export function FatalErrorScreen({ error, retry }: FatalErrorScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-surface">
      <EmptyState
        artwork="basalt"
        title="Something went wrong"
        message={getErrorMessage(error, 'Your scans and your collection are still on this phone.')}
        action={{ label: 'Try again', onPress: retry }}
      />
    </View>
  );
}
