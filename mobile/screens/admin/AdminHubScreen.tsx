import type { ReactElement } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SyncButton } from '../../components/layout/SyncButton';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useMembership } from '../../hooks/useServices';
import { isActiveAdmin } from '../../services/organization/memberQueries';
import { getOrganizationOverview } from '../../services/organization/organizationOverview';

import { AdminLinks } from './components/AdminLinks';
import { SetupChecklist } from './components/SetupChecklist';

const SYNC_BUTTON = <SyncButton />;

function AdminOverview(): ReactElement {
  const query = useDatabaseQuery(['organizationOverview'], getOrganizationOverview);
  if (!query.data) return <QueryState query={query} />;
  return (
    <>
      {query.data.isComplete ? (
        <SetupChecklist overview={query.data} />
      ) : (
        <Notice tone="primary" message="These lists are incomplete until the download finishes." />
      )}
      <AdminLinks overview={query.data} />
    </>
  );
}

export function AdminHubScreen(): ReactElement {
  const { member, organization } = useMembership();
  return (
    <Screen title="Admin" subtitle={organization?.name} headerAction={SYNC_BUTTON}>
      <ScrollContent>
        {isActiveAdmin(member) ? (
          <AdminOverview />
        ) : (
          <EmptyState
            icon="account-off-outline"
            title="You removed yourself"
            message="You will be signed out as soon as this change has uploaded."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
