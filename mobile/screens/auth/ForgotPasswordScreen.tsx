import { passwordResetRequestSchema } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { postPasswordReset } from '../../api/account';
import { EmailField } from '../../components/form/EmailField';
import { RequestFormCard } from '../../components/form/RequestFormCard';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useAppServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>): ReactElement {
  const { publicHttp } = useAppServices();
  const form = useRequestForm({
    schema: passwordResetRequestSchema,
    initialValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await postPasswordReset(publicHttp, { email });
      if (navigation.isFocused()) navigation.navigate('ResetPassword', { email: email.trim() });
    },
  });

  return (
    <Screen title="Reset password" subtitle="Step 1 of 2">
      <ScrollContent>
        <RequestFormCard form={form} submitLabel="Send code">
          <AppText>We will e-mail you a code for choosing a new password.</AppText>
          <EmailField returnKeyType="send" onSubmitEditing={form.submit} />
        </RequestFormCard>
      </ScrollContent>
    </Screen>
  );
}
