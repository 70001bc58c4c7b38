import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { createQueryClient } from '../hooks/queryClient';
import { DATABASE_QUERY_KEY } from '../hooks/useDatabaseQuery';
import { MemberContextProvider } from '../hooks/useServices';
import type { MemberContext } from '../services/memberContext';
import { startSyncTriggers } from '../services/sync/syncTriggers';

interface MemberProviderProps {
  context: MemberContext;
  children: ReactNode;
}

/** Gives one member's screens their services, and a query cache that no other member can see. */
export function MemberProvider({ context, children }: MemberProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      context.database.onCommit(
        () => void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] }),
      ),
    [context, queryClient],
  );
  useEffect(() => startSyncTriggers(context), [context]);

  return (
    <MemberContextProvider value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </MemberContextProvider>
  );
}
