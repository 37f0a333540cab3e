import { router } from 'expo-router';

export function openComparison(firstStoneId: string, secondStoneId: string): void {
  router.navigate({ pathname: '/compare', params: { firstStoneId, secondStoneId } });
}
