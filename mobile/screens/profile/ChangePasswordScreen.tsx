import { passwordChangeSchema } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { putPassword } from '../../api/account';
import { NewPasswordField } from '../../components/form/NewPasswordField';
import { NEXT_FIELD_PROPS } from '../../components/form/nextFieldProps';
import { PasswordField } from '../../components/form/PasswordField';
import { RequestFormCard } from '../../components/form/RequestFormCard';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useMember, useMemberContext } from '../../hooks/useServices';

import { PROFILE_REFUSAL_TEXTS } from './refusalTexts';

export function ChangePasswordScreen(): ReactElement {
  const { http } = useMemberContext();
  const { email } = useMember();
  const form = useScreenForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    onSubmit: (values) => putPassword(http, values),
    successMessage: 'Password changed',
  });

  return (
    <Screen title="Change password" subtitle={email}>
      <ScrollContent>
        <RequestFormCard
          form={form}
          submitLabel="Save password"
          refusalTexts={PROFILE_REFUSAL_TEXTS}
        >
          <AppText>You stay signed in here. Your other devices are signed out.</AppText>
          <PasswordField
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
            {...NEXT_FIELD_PROPS}
          />
          <NewPasswordField name="newPassword" label="New password" onSubmitEditing={form.submit} />
        </RequestFormCard>
      </ScrollContent>
    </Screen>
  );
}
