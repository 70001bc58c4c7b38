import { passwordResetConfirmationSchema } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { postPasswordReset, postPasswordResetConfirmation } from '../../api/account';
import { Notice } from '../../components/feedback/Notice';
import { useToast } from '../../components/feedback/Toast';
import { CodeField } from '../../components/form/CodeField';
import { NewPasswordField } from '../../components/form/NewPasswordField';
import { NEXT_FIELD_PROPS } from '../../components/form/nextFieldProps';
import { RequestFormCard } from '../../components/form/RequestFormCard';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { useAction } from '../../hooks/useAction';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useAppServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';

const RESET_SCREEN_COUNT = 2;

export function ResetPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { publicHttp } = useAppServices();
  const showToast = useToast();

  const form = useScreenForm({
    schema: passwordResetConfirmationSchema,
    initialValues: { email, code: '', password: '' },
    onSubmit: (values) => postPasswordResetConfirmation(publicHttp, values),
    successMessage: 'Password changed. Sign in with the new one.',
    closeScreen: () => navigation.pop(RESET_SCREEN_COUNT),
  });
  const resendCode = useAction(async () => {
    await postPasswordReset(publicHttp, { email });
    showToast('A new code is on its way');
  });

  return (
    <Screen title="Reset password" subtitle="Step 2 of 2">
      <ScrollContent>
        <Notice
          tone="primary"
          title="Check your e-mail"
          message={`If ${email} has an account, a code is on its way. Look in the spam folder too.`}
        />
        <RequestFormCard form={form} submitLabel="Set new password">
          <AppText>A new password signs you out on all your devices.</AppText>
          <CodeField name="code" label="Reset code" {...NEXT_FIELD_PROPS} />
          <NewPasswordField name="password" label="New password" onSubmitEditing={form.submit} />
        </RequestFormCard>
        <ActionButton
          mode="text"
          label="Send a new code"
          isPending={resendCode.isPending}
          onPress={resendCode.start}
        />
      </ScrollContent>
    </Screen>
  );
}
