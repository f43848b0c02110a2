import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import type { AppRuntime } from '@/store/types';

export const RuntimeContext = createContext<AppRuntime | null>(null);

/** Provides the runtime together with its Redux store and its query client. */
export function RuntimeProvider({
  runtime,
  children,
}: PropsWithChildren<{ runtime: AppRuntime }>): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </Provider>
    </RuntimeContext>
  );
}
