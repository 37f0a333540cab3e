import type { SyncState } from '@lapidex/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { BadgeProps } from '@/components/ui/Badge';

export const SYNC_BADGES: Record<SyncState, Required<BadgeProps>> = {
  synced: { label: 'Synced', tone: 'success', icon: CloudCheck },
  pending: { label: 'Pending', tone: 'accent', icon: CloudUpload },
  error: { label: 'Sync error', tone: 'danger', icon: CloudAlert },
};
