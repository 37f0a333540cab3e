import { router } from 'expo-router';

/** Pushes the sign-in screen, which goes back when it is finished. */
export function openSignIn(): void {
  router.navigate('/sign-in');
}
