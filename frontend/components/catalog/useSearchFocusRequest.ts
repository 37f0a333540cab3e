import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type RefObject, useCallback, useRef } from 'react';
import type { TextInput } from 'react-native';

/** Returns the ref of the search field, which gets the focus once each time the route has `focus=search`. */
export function useSearchFocusRequest(onRequest: () => void): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const { focus } = useLocalSearchParams<{ focus?: string }>();

  useFocusEffect(
    useCallback(() => {
      if (focus !== 'search') return undefined;
      onRequest();
      // A field cannot take the focus until the native view of its tab is attached.
      const frameId = requestAnimationFrame(() => {
        inputRef.current?.focus();
        router.setParams({ focus: undefined });
      });
      return () => cancelAnimationFrame(frameId);
    }, [focus, onRequest]),
  );
  return inputRef;
}
