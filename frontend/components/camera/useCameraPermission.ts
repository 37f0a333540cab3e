import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useApplication } from '@/hooks/useApplication';

type CameraPermission = 'undetermined' | 'granted' | 'denied';

/** Requests the permission on mount, and reads it again when the user returns from the system's settings. */
export function useCameraPermission(): CameraPermission {
  const { services } = useApplication();
  const [response, , getPermission] = useCameraPermissions({ request: true });

  useEffect(() => services.subscribeToForeground(() => void getPermission()), [services, getPermission]);

  if (!response) return 'undetermined';
  return response.granted ? 'granted' : 'denied';
}
