import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { navigateBack } from '@/components/navigation/navigateBack';

/**
 * Returns a function that goes back as soon as this screen has the focus. A request can finish after the user
 * has left or covered the screen, when `navigateBack` would close another one.
 */
export function useCloseScreen(): () => void {
  const [shouldClose, setShouldClose] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (shouldClose) navigateBack();
    }, [shouldClose]),
  );
  return () => setShouldClose(true);
}
