import { router } from 'expo-router';

export function openStoneProfile(stoneId: string): void {
  router.push({ pathname: '/stone/[stoneId]', params: { stoneId } });
}
