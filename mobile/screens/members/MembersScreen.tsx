import type { MemberStatus } from '@bargemark/domain';
import type { ReactElement } from 'react';

import type { RecordItem } from '../../components/admin/RecordCard';
import { RecordListScreen } from '../../components/admin/RecordListScreen';
import { ROLE_LABELS } from '../../constants/labels';
import type { SqlReader } from '../../core/database/database';
import type { StackScreenProps } from '../../navigation/routes';
import { listClients } from '../../services/organization/clientQueries';
import { listMembers } from '../../services/organization/memberQueries';
import { joinDetails } from '../../utils/formatText';

import { getMemberName } from './memberTexts';

const STATUS_BADGES: Record<MemberStatus, RecordItem['badge']> = {
  invited: { label: 'Invited', icon: 'email-outline', tone: 'primary' },
  active: null,
  removed: { label: 'Removed', icon: 'account-off-outline', tone: 'muted' },
};

async function listMemberItems(reader: SqlReader): Promise<RecordItem[]> {
  const clients = await listClients(reader);
  return (await listMembers(reader)).map((member) => {
    const client = clients.find(({ id }) => id === member.clientId);
    const roleText = joinDetails(ROLE_LABELS[member.role], client?.name);
    return {
      id: member.id,
      title: getMemberName(member),
      detailLines: member.name ? [roleText, member.email] : [roleText],
      badge: STATUS_BADGES[member.status],
    };
  });
}

export function MembersScreen({ navigation }: StackScreenProps<'Members'>): ReactElement {
  return (
    <RecordListScreen
      title="Members"
      listItems={listMemberItems}
      addLabel="Invite member"
      onAdd={() => navigation.navigate('MemberForm', {})}
      onOpen={(memberId) => navigation.navigate('MemberForm', { memberId })}
    />
  );
}
