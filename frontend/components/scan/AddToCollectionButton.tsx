import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { openItem, openNewItem } from '@/components/collection/itemRoutes';
import { Button } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useApplication';
import { selectScanItem } from '@/store/collectionStore';

export function AddToCollectionButton({ scanId }: { scanId: string }): ReactElement {
  const itemId = useAppStore('collection', (state) => selectScanItem(state, scanId)?.id);
  if (itemId)
    return (
      <Button label="View in collection" icon={Check} variant="outline" onPress={() => openItem(itemId)} />
    );
  return <Button label="Add to collection" icon={Plus} onPress={() => openNewItem({ scanId })} />;
}
