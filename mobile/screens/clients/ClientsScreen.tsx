import type { ReactElement } from 'react';

import type { RecordItem } from '../../components/admin/RecordCard';
import { RecordListScreen } from '../../components/admin/RecordListScreen';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { SqlReader } from '../../core/database/database';
import type { StackScreenProps } from '../../navigation/routes';
import { listClients } from '../../services/organization/clientQueries';
import { listMembers } from '../../services/organization/memberQueries';
import { formatCount } from '../../utils/formatText';

const NO_APPROVER_BADGE = { label: 'No approver', icon: 'alert-outline', tone: 'warning' } as const;

async function listClientItems(reader: SqlReader): Promise<RecordItem[]> {
  const members = (await listMembers(reader)).filter(({ status }) => status !== 'removed');
  return (await listClients(reader)).map(({ id, name }) => {
    const approverCount = members.filter(({ clientId }) => clientId === id).length;
    return {
      id,
      title: name,
      detailLines: approverCount > 0 ? [formatCount(approverCount, 'approver')] : [],
      badge: approverCount > 0 ? null : NO_APPROVER_BADGE,
    };
  });
}

export function ClientsScreen({ navigation }: StackScreenProps<'Clients'>): ReactElement {
  return (
    <RecordListScreen
      title="Clients"
      listItems={listClientItems}
      emptyState={
        <EmptyState
          icon="domain"
          title="No clients yet"
          message="Add the companies whose cargo you survey."
        />
      }
      addLabel="Add client"
      onAdd={() => navigation.navigate('ClientForm', {})}
      onOpen={(clientId) => navigation.navigate('ClientForm', { clientId })}
    />
  );
}
