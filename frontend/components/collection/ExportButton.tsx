import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useTransition } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useApplication, useAppStore } from '@/hooks/useApplication';
import type { CollectionEntry } from '@/services/collection/collectionEntry';
import { exportCollection } from '@/services/collection/exportCollection';

interface ExportButtonProps {
  userId: string;
  entries: readonly CollectionEntry[];
}

export function ExportButton({ userId, entries }: ExportButtonProps): ReactElement {
  const { services } = useApplication();
  const showError = useAppStore('toast', (state) => state.showError);
  const [isExporting, startExport] = useTransition();

  async function shareCsv(): Promise<void> {
    try {
      await exportCollection(services, userId, entries);
    } catch (error) {
      showError(error, "Your collection couldn't be exported. Please try again.");
    }
  }

  return (
    <IconButton
      icon={Share}
      accessibilityLabel="Export as CSV"
      disabled={isExporting}
      onPress={() => startExport(shareCsv)}
    />
  );
}
