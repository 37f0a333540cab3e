import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanLine from 'lucide-react-native/icons/scan-line';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTabBarClearance } from '@/components/navigation/useTabBarClearance';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useAppStore } from '@/hooks/useApplication';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { CatalogStatusBanner } from './CatalogStatusBanner';
import { HomeHeader } from './HomeHeader';
import { HomeHero } from './HomeHero';
import { HomeSearchButton } from './HomeSearchButton';
import { RecentScans } from './RecentScans';

export function HomeScreen(): ReactElement {
  const isOnline = useAppStore('network', (state) => state.isOnline);
  return (
    <Screen hasMotif>
      <HomeHeader />
      <ScreenScrollView bottomPadding={useTabBarClearance()} refreshControl={useRefreshControl()}>
        <HomeSearchButton />
        {!isOnline && <Banner icon={WifiOff} message="You're offline. Photos wait for a signal." />}
        <HomeHero />
        <Button
          label="Scan a stone"
          icon={ScanLine}
          variant="accent"
          size="large"
          onPress={() => router.navigate('/camera')}
        />
        <Button
          label="Identify without a photo"
          icon={ListChecks}
          variant="muted"
          size="small"
          className="-mt-1"
          onPress={() => router.navigate('/describe')}
        />
        <RecentScans />
        <CatalogStatusBanner />
      </ScreenScrollView>
    </Screen>
  );
}
