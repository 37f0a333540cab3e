import { type Href, router } from 'expo-router';

export function getScanHref(scanId: string, subroute?: 'questions' | 'more'): Href {
  return subroute ? `/scan/${scanId}/${subroute}` : `/scan/${scanId}`;
}

export function openScan(scanId: string, subroute?: 'questions' | 'more'): void {
  router.navigate(getScanHref(scanId, subroute));
}
