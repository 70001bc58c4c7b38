import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/ui/LinkRow';
import { RowCard } from '../../../components/ui/RowCard';
import type { OrganizationOverview } from '../../../services/organization/organizationOverview';
import { formatCount, joinDetails } from '../../../utils/formatText';

interface AdminLinksProps {
  overview: OrganizationOverview;
}

export function AdminLinks({ overview }: AdminLinksProps): ReactElement {
  const navigation = useNavigation();
  const { activeMemberCount, invitationCount, clientCount, bargeCount } = overview;
  const missingTableCount = overview.bargeIdsWithoutTable.length;
  return (
    <RowCard>
      <LinkRow
        icon="account-group-outline"
        title="Members"
        description={joinDetails(
          formatCount(activeMemberCount, 'member'),
          invitationCount > 0 && formatCount(invitationCount, 'open invitation'),
        )}
        onPress={() => navigation.navigate('Members')}
      />
      <LinkRow
        icon="domain"
        title="Clients"
        description={formatCount(clientCount, 'client')}
        onPress={() => navigation.navigate('Clients')}
      />
      <LinkRow
        icon="ferry"
        title="Barges and tables"
        description={joinDetails(
          formatCount(bargeCount, 'barge'),
          missingTableCount > 0 && `${missingTableCount} without a table`,
        )}
        onPress={() => navigation.navigate('Barges')}
      />
      <LinkRow
        icon="tune"
        title="Settings"
        description="Name, address and send-back mode"
        onPress={() => navigation.navigate('Settings')}
      />
    </RowCard>
  );
}
