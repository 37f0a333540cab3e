import { throttle } from 'es-toolkit/function';
import { router } from 'expo-router';

/** On a busy phone both taps of a double tap arrive before the screen closes, and would close two screens. */
const REPEAT_INTERVAL_MS = 50;

/** Goes back, or to Home when a link opened the current screen directly. */
export const navigateBack: () => void = throttle(
  () => (router.canGoBack() ? router.back() : router.replace('/')),
  REPEAT_INTERVAL_MS,
  { edges: ['leading'] },
);
