import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '@/components/ui/Banner';

/** Shows and announces `message`. Renders nothing without one. */
export function FormErrorBanner({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? <Banner icon={CircleAlert} tone="danger" message={message} /> : null;
}
