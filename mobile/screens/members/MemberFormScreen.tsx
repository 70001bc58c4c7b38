import type { Member } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { RecordLoader } from '../../components/admin/RecordLoader';
import type { StackScreenProps } from '../../navigation/routes';

import { MemberForm } from './components/MemberForm';
import { RemovedMember } from './components/RemovedMember';

function renderMember(member: Member): ReactElement {
  return member.status === 'removed' ? (
    <RemovedMember member={member} />
  ) : (
    <MemberForm member={member} />
  );
}

export function MemberFormScreen({ route }: StackScreenProps<'MemberForm'>): ReactElement {
  const { memberId, initialRole } = route.params;
  if (!memberId) return <MemberForm member={null} initialRole={initialRole} />;
  return <RecordLoader entity="member" recordId={memberId} renderScreen={renderMember} />;
}
