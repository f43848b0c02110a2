import { useEffect, useState } from 'react';
import type { AppServices } from '@/services/AppServices';
import { createAppRuntime } from '@/store/createAppRuntime';
import type { AppRuntime } from '@/store/types';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; retry: () => void };

/** Creates the app's runtime, and disposes of it on unmount. */
export function useStartup(services: AppServices): Startup {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const runtimePromise = createAppRuntime(services).then(
      (runtime) => {
        setStartup({ status: 'ready', runtime });
        return runtime;
      },
      (error: unknown) => {
        console.warn('createAppRuntime failed', error);
        setStartup({ status: 'failed', retry: () => setRetryCount(retryCount + 1) });
        return null;
      },
    );
    return () => void runtimePromise.then((runtime) => runtime?.dispose());
  }, [retryCount, services]);

  return startup;
}
