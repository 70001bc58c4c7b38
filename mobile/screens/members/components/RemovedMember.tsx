import type { Member } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/feedback/Notice';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SyncProblemNotice } from '../../../components/survey/SyncProblemNotice';
import { ActionButton } from '../../../components/ui/ActionButton';
import { RowCard } from '../../../components/ui/RowCard';
import { ValueRow } from '../../../components/ui/ValueRow';
import { ROLE_LABELS } from '../../../constants/labels';
import { useClosingAction } from '../../../hooks/useClosingAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useMemberContext } from '../../../hooks/useServices';
import { listClients } from '../../../services/organization/clientQueries';
import { restoreMember } from '../../../services/organization/memberCommands';
import { getMemberName } from '../memberTexts';

interface RemovedMemberProps {
  member: Member;
}

function describeRestoration({ userId }: Member, isClientDeleted: boolean): string {
  if (isClientDeleted) return 'Their client was deleted. Invite them again for another client.';
  return userId === null
    ? 'Restoring sends them a new invitation.'
    : 'Once restored, they can sign in again, and work left on their phone uploads.';
}

export function RemovedMember({ member }: RemovedMemberProps): ReactElement {
  const context = useMemberContext();
  const runClosingAction = useClosingAction(false);
  const { data: clients } = useDatabaseQuery(['clients'], listClients);
  const client = clients?.find(({ id }) => id === member.clientId);
  const isClientDeleted = member.clientId !== null && clients !== undefined && !client;

  function handleRestore(): void {
    runClosingAction({
      perform: () => restoreMember(context, member.id),
      successMessage: 'Member restored',
    });
  }

  return (
    <Screen title={getMemberName(member)} subtitle="Removed">
      <ScrollContent>
        <SyncProblemNotice recordId={member.id} />
        <RowCard>
          <ValueRow label="E-mail" value={member.email} />
          <ValueRow label="Role" value={ROLE_LABELS[member.role]} />
          {client && <ValueRow label="Client" value={client.name} />}
        </RowCard>
        <Notice tone="primary" message={describeRestoration(member, isClientDeleted)} />
        {!isClientDeleted && (
          <ActionButton mode="contained" label="Restore member" onPress={handleRestore} />
        )}
      </ScrollContent>
    </Screen>
  );
}
