import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';
import { synchronizeWithBackend } from '@/store/lifecycle';
import { useApplication } from './useApplication';

/** Returns the pull-to-refresh control of a list, which synchronizes everything with the backend. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const application = useApplication();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    application.services.network.refreshReachability();
    await synchronizeWithBackend(application);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.primary.DEFAULT}
      colors={[colors.primary.DEFAULT]}
    />
  );
}
