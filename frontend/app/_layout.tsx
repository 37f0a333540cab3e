import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '@/components/ui/ToastHost';
import { colors } from '@/constants/theme';

export { FatalErrorScreen as ErrorBoundary } from '@/components/startup/FatalErrorScreen';

/** Puts the tabs under a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };

/**
 * A native modal would cover the toast, so these screens only animate like one.
 * A back swipe would conflict with the zoom slider.
 */
const SLIDE_UP_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
} as const;

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <StatusBar style="dark" />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.surface.DEFAULT } }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="camera" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="paywall" options={SLIDE_UP_OPTIONS} />
      </Stack>
      <ToastHost />
    </GestureHandlerRootView>
  );
}
