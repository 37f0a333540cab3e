import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { HistoryList } from './HistoryList';

export function HistoryScreen(): ReactElement {
  return (
    <Screen hasMotif>
      <TabHeader title="History" />
      <HistoryList />
    </Screen>
  );
}
