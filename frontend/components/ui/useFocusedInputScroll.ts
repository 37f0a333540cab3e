import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** The height, in points, that is reserved for a field's error or counter. */
const FIELD_MARGIN = 40;

/**
 * Scrolls the focused input inside `contentRef` into view after the keyboard has shrunk the scroll view, which
 * iOS does not do itself. Returns the props that the scroll view needs.
 */
export function useFocusedInputScroll(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): ScrollViewProps {
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const requiredOffset = top + height + FIELD_MARGIN - viewport.current.height;
          if (requiredOffset > viewport.current.offset)
            scrollViewRef.current?.scrollTo({ y: requiredOffset });
        },
      );
    });
    return () => subscription.remove();
  }, [scrollViewRef, contentRef]);

  return {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height),
  };
}
