import { router } from 'expo-router';

export function openComparison(firstStoneId: string, secondStoneId: string): void {
  router.push({ pathname: '/compare', params: { firstStoneId, secondStoneId } });
}
