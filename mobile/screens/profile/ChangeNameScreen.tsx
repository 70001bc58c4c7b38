import { accountNameSchema } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { NameField } from '../../components/form/NameField';
import { RequestFormCard } from '../../components/form/RequestFormCard';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useMember, useMemberContext } from '../../hooks/useServices';
import { changeName } from '../../services/account/profileChanges';

export function ChangeNameScreen(): ReactElement {
  const context = useMemberContext();
  const member = useMember();
  const form = useScreenForm({
    schema: accountNameSchema,
    initialValues: { name: member.name },
    onSubmit: ({ name }) => changeName(context, name),
    successMessage: 'Name changed',
  });

  return (
    <Screen title="Change name" subtitle={member.email}>
      <ScrollContent>
        <RequestFormCard form={form} submitLabel="Save name">
          <AppText>
            Surveys that you have already signed keep the name that you signed with.
          </AppText>
          <NameField onSubmitEditing={form.submit} />
        </RequestFormCard>
      </ScrollContent>
    </Screen>
  );
}
