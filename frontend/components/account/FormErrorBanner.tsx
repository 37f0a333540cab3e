import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Shows and announces `message`. Renders nothing without one. */
export function FormErrorBanner({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message ? <Banner icon={CircleAlert} tone="danger" message={message} /> : null;
}
