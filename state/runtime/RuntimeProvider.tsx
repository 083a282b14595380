import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { subscribeToLifecycle } from './lifecycle';
import { loadRuntime, type Runtime } from './runtime';
import { RuntimeContext, useServices } from './runtimeContext';

/** Renders nothing until storage has loaded, and throws to the error boundary if it cannot load. */
export function RuntimeProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    loadRuntime(services).then(setRuntime, setLoadError);
  }, [services]);
  useEffect(() => (runtime ? subscribeToLifecycle(runtime.clockStore) : undefined), [runtime]);

  if (loadError !== null) {
    throw loadError;
  }
  if (runtime === null) {
    return null;
  }
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
