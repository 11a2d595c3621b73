import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import type { ActiveServer } from '../../../create-server-services';
import { createQueryClient, invalidateOnChanges } from '../queries/query-client';
import { ActiveServerContext, useServices } from './services-context';

/** Key it by the server's id, so that each server gets its own query cache. */
export function ActiveServerProvider({
  activeServer,
  children,
}: {
  activeServer: ActiveServer | null;
  children: ReactNode;
}) {
  const { logError } = useServices().adapters;
  const [queryClient] = useState(() => createQueryClient(logError));

  useEffect(() => {
    return activeServer ? invalidateOnChanges(queryClient, activeServer.session.database.changes) : undefined;
  }, [activeServer, queryClient]);

  return (
    <ActiveServerContext value={activeServer}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ActiveServerContext>
  );
}
