import { MIN_PASSWORD_LENGTH, signUpSchema, type SignUpRequest } from '@bargemark/domain';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';

import { postSignUp } from '../../api/auth';
import { Notice } from '../../components/feedback/Notice';
import { EmailField } from '../../components/form/EmailField';
import { FormTextField } from '../../components/form/FormTextField';
import { NEXT_FIELD_PROPS } from '../../components/form/nextFieldProps';
import { PasswordField } from '../../components/form/PasswordField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ActionButton } from '../../components/ui/ActionButton';
import { ContentCard } from '../../components/ui/ContentCard';
import { useAction } from '../../hooks/useAction';
import { useAppServices } from '../../hooks/useServices';
import { describeError } from '../../utils/describeError';
import { validateForm } from '../../utils/validateForm';

export function CreateAccountScreen(): ReactElement {
  const { publicHttp, session } = useAppServices();

  const signUp = useAction(
    async (values: SignUpRequest) => session.startSession(await postSignUp(publicHttp, values)),
    { showsErrorToast: false },
  );
  const form = useFormik<SignUpRequest>({
    initialValues: { name: '', email: '', password: '', organizationName: '' },
    validate: (values) => validateForm(signUpSchema, values),
    onSubmit: signUp.start,
  });

  return (
    <Screen title="Create account" subtitle="Bargemark">
      <ScrollContent>
        <ContentCard>
          <FormikProvider value={form}>
            <FormTextField
              name="organizationName"
              label="Organization name"
              hint="You will be its admin."
              {...NEXT_FIELD_PROPS}
            />
            <FormTextField
              name="name"
              label="Your name"
              hint="Printed under your signature."
              autoComplete="name"
              {...NEXT_FIELD_PROPS}
            />
            <EmailField {...NEXT_FIELD_PROPS} />
            <PasswordField
              name="password"
              label="Password"
              hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
              autoComplete="new-password"
            />
          </FormikProvider>
          {signUp.error && <Notice tone="danger" message={describeError(signUp.error)} />}
          <ActionButton
            mode="contained"
            label="Create account"
            isPending={signUp.isPending}
            onPress={form.handleSubmit}
          />
        </ContentCard>
      </ScrollContent>
    </Screen>
  );
}
