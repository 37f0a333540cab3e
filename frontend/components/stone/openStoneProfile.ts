import { router } from 'expo-router';

export function openStoneProfile(stoneId: string): void {
  router.navigate({ pathname: '/stone/[stoneId]', params: { stoneId } });
}
