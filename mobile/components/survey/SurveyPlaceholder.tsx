import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useMemberContext, useSyncStatus } from '../../hooks/useServices';
import { EmptyState } from '../feedback/EmptyState';
import { QueryState } from '../feedback/QueryState';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { ActionButton } from '../ui/ActionButton';

const DOWNLOADING_STATE = {
  icon: 'cloud-download-outline',
  title: 'Getting the survey',
  message: 'It opens as soon as it has been downloaded.',
} as const;

const MISSING_STATE = {
  icon: 'clipboard-search-outline',
  title: 'This survey is not on this phone',
  message: 'It was deleted, is not shared with this membership, or has not been downloaded yet.',
} as const;

interface SurveyPlaceholderProps {
  query: UseQueryResult;
}

/** The screen for a survey that is loading, unreadable or not on this phone. */
export function SurveyPlaceholder({ query }: SurveyPlaceholderProps): ReactElement {
  const { sync } = useMemberContext();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  return (
    <Screen title="Survey">
      <ScrollContent>
        {query.isSuccess ? (
          <EmptyState {...(isSyncing ? DOWNLOADING_STATE : MISSING_STATE)}>
            <ActionButton
              label="Sync now"
              isPending={isSyncing}
              onPress={() => void sync.syncAllItems()}
            />
          </EmptyState>
        ) : (
          <QueryState query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
}
