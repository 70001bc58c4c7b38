import { newMembershipSchema } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { postMembership } from '../../api/account';
import { Notice } from '../../components/feedback/Notice';
import { CodeField } from '../../components/form/CodeField';
import { RequestFormCard } from '../../components/form/RequestFormCard';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useMember, useMemberContext } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';

export function AddMembershipScreen({
  navigation,
  route,
}: StackScreenProps<'AddMembership'>): ReactElement {
  const { code = '', email: invitedEmail } = route.params;
  const { http } = useMemberContext();
  const { email } = useMember();
  const form = useScreenForm({
    schema: newMembershipSchema,
    initialValues: { invitationCode: code },
    onSubmit: (values) => postMembership(http, values),
    successMessage: 'Membership added. Tap it to switch.',
    closeScreen: () => navigation.popTo('Memberships'),
  });

  return (
    <Screen title="Add membership" subtitle={email}>
      <ScrollContent>
        {invitedEmail && invitedEmail !== email ? (
          <Notice
            tone="warning"
            title="This invitation is for another address"
            message={`It works only for ${invitedEmail}. Sign out and open the link again, or ask for an invitation to ${email}.`}
          />
        ) : null}
        <RequestFormCard form={form} submitLabel="Join">
          <AppText>Join another firm, or take on another role, with this account.</AppText>
          <CodeField hint="It is in your invitation e-mail." onSubmitEditing={form.submit} />
        </RequestFormCard>
      </ScrollContent>
    </Screen>
  );
}
