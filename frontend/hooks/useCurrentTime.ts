import { useEffect, useReducer } from 'react';
import { useApplication } from './useApplication';

/** Returns the time of this render, and renders again on return to the foreground, which can be days later. */
export function useCurrentTime(): Date {
  const { services } = useApplication();
  const [, countForegroundEvent] = useReducer((eventCount: number) => eventCount + 1, 0);
  useEffect(() => services.subscribeToForeground(countForegroundEvent), [services]);
  return services.getCurrentTime();
}
