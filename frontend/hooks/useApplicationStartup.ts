import { useCallback, useEffect, useState } from 'react';
import type { Services } from '@/services/services';
import { type Application, createApplication } from '@/store/application';
import { connectStores, loadApplicationData } from '@/store/lifecycle';

interface StartupResult {
  application?: Application;
  error?: unknown;
}

/** Creates the application and runs it while the component is mounted. Both fields are unset until then. */
export function useApplicationStartup(services: Services): StartupResult & { retryStartup: () => void } {
  const [result, setResult] = useState<StartupResult>({});

  const runStartup = useCallback(() => {
    createApplication(services).then(
      (application) => setResult({ application }),
      (error: unknown) => setResult({ error }),
    );
  }, [services]);

  useEffect(() => runStartup(), [runStartup]);

  useEffect(() => {
    if (!result.application) return;
    void loadApplicationData(result.application);
    return connectStores(result.application);
  }, [result.application]);

  return { ...result, retryStartup: runStartup };
}
