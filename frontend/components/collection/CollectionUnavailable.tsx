import type { ReactElement } from 'react';
import { openSignIn } from '@/components/account/openSignIn';
import { EmptyState } from '@/components/ui/EmptyState';
import { useApplication, useAppStore } from '@/hooks/useApplication';
import { selectUserId } from '@/store/sessionStore';

interface CollectionUnavailableProps {
  /** The title of the prompt that a guest sees. */
  signInTitle: string;
  skeleton: ReactElement;
  bottomPadding?: number;
}

/** The body of a screen while no collection is open: for a guest, while it loads, and after loading fails. */
export function CollectionUnavailable({
  signInTitle,
  skeleton,
  bottomPadding,
}: CollectionUnavailableProps): ReactElement {
  const { collectionSync } = useApplication();
  const userId = useAppStore('session', selectUserId);
  const status = useAppStore('collection', (state) => state.status);
  const loadItems = useAppStore('collection', (state) => state.loadItems);

  if (userId === null) {
    return (
      <EmptyState
        artwork="malachite"
        title={signInTitle}
        message="A free account backs up your photos and notes, and syncs them to all your phones."
        action={{ label: 'Sign in', onPress: openSignIn }}
        bottomPadding={bottomPadding}
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        artwork="basalt"
        title="Can't open your collection"
        message="This phone's storage couldn't be read. Nothing has been deleted."
        action={{ label: 'Retry', onPress: () => loadItems().then(collectionSync.synchronizeItems) }}
        bottomPadding={bottomPadding}
      />
    );
  }
  return skeleton;
}
