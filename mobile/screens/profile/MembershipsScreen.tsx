import type { Membership } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { useConfirmation } from '../../components/feedback/Confirmation';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { ROLE_LABELS } from '../../constants/labels';
import { useAction } from '../../hooks/useAction';
import { useAppServices, useMember, useMemberContext } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';
import { switchMembership } from '../../services/account/switchMembership';

import { MembershipCard } from './components/MembershipCard';
import { useMemberships } from './hooks/useMemberships';

export function MembershipsScreen({ navigation }: StackScreenProps<'Memberships'>): ReactElement {
  const { session } = useAppServices();
  const context = useMemberContext();
  const { email } = useMember();
  const query = useMemberships();
  const requestConfirmation = useConfirmation();
  const switching = useAction((memberId: string) => switchMembership(session, context, memberId));

  async function handleSwitch({ memberId, organizationName, role }: Membership): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Switch membership?',
      message: `You continue as ${ROLE_LABELS[role].toLowerCase()} at ${organizationName}. Your changes are uploaded first; any that cannot be stay on this phone until you switch back.`,
      confirmLabel: 'Switch',
      tone: 'primary',
    });
    if (isConfirmed) switching.start(memberId);
  }

  if (switching.isPending) {
    return (
      <Screen title="Memberships" subtitle={email}>
        <EmptyState
          icon="swap-horizontal"
          title="Switching"
          message="Uploading your changes first."
        >
          <ActivityIndicator accessibilityLabel="Switching" />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Memberships" subtitle={email}>
      <ScrollContent>
        <AppText color="muted">
          One account can work for several firms, or hold several roles in one firm.
        </AppText>
        {query.isSuccess ? (
          query.data.map((membership) => (
            <MembershipCard
              key={membership.memberId}
              membership={membership}
              isCurrent={membership.memberId === context.memberId}
              onSwitch={() => void handleSwitch(membership)}
            />
          ))
        ) : (
          <QueryState query={query} />
        )}
      </ScrollContent>
      <ActionBar>
        <ActionButton
          mode="contained"
          icon="plus"
          label="Add membership"
          onPress={() => navigation.navigate('AddMembership', {})}
        />
      </ActionBar>
    </Screen>
  );
}
