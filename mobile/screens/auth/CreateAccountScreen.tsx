import { signUpSchema, type SignUpRequest } from '@bargemark/domain';
import { useState, type ReactElement } from 'react';

import { postSignUp } from '../../api/auth';
import { CodeField } from '../../components/form/CodeField';
import { EmailField } from '../../components/form/EmailField';
import { FormTextField } from '../../components/form/FormTextField';
import { NameField } from '../../components/form/NameField';
import { NewPasswordField } from '../../components/form/NewPasswordField';
import { NEXT_FIELD_PROPS } from '../../components/form/nextFieldProps';
import type { Option } from '../../components/form/OptionPicker';
import { RequestFormCard, type RefusalTexts } from '../../components/form/RequestFormCard';
import { SegmentedField } from '../../components/form/SegmentedField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ActionButton } from '../../components/ui/ActionButton';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useAppServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';

type SignUpMode = 'create' | 'join';

const MODE_OPTIONS: Option<SignUpMode>[] = [
  { value: 'create', label: 'New firm' },
  { value: 'join', label: 'I was invited' },
];

const REFUSAL_TEXTS: RefusalTexts = {
  email_in_use: 'This e-mail address has an account. Tap “I already have an account” below.',
};

export function CreateAccountScreen({
  navigation,
  route: { params },
}: StackScreenProps<'CreateAccount' | 'Invitation'>): ReactElement {
  const { publicHttp, session } = useAppServices();
  const [mode, setMode] = useState<SignUpMode>(params.code === undefined ? 'create' : 'join');

  /** Drops the hidden field, whose text the form keeps in case `mode` changes back. */
  function buildRequest(values: SignUpRequest): SignUpRequest {
    const { organizationName, invitationCode, ...account } = values;
    return mode === 'join' ? { ...account, invitationCode } : { ...account, organizationName };
  }

  const form = useRequestForm<SignUpRequest>({
    schema: signUpSchema,
    initialValues: {
      organizationName: '',
      invitationCode: params.code ?? '',
      name: '',
      email: params.email ?? '',
      password: '',
    },
    selectValidatedValues: buildRequest,
    onSubmit: async (values) =>
      session.startSession(await postSignUp(publicHttp, buildRequest(values))),
  });
  useDiscardGuard(form.formik.dirty);

  function handleExistingAccount(): void {
    const { invitationCode, email } = form.formik.values;
    if (mode === 'join') navigation.navigate('SignInToJoin', { code: invitationCode, email });
    else navigation.popToTop();
  }

  return (
    <Screen title="Create account" subtitle="Bargemark">
      <ScrollContent>
        <SegmentedField options={MODE_OPTIONS} value={mode} onChange={setMode} />
        <RequestFormCard form={form} submitLabel="Create account" refusalTexts={REFUSAL_TEXTS}>
          {mode === 'join' ? (
            <CodeField hint="It is in your invitation e-mail." {...NEXT_FIELD_PROPS} />
          ) : (
            <FormTextField
              name="organizationName"
              label="Organization name"
              hint="You will be its admin."
              autoCapitalize="words"
              {...NEXT_FIELD_PROPS}
            />
          )}
          <NameField {...NEXT_FIELD_PROPS} />
          <EmailField
            hint={mode === 'join' ? 'The address that was invited.' : undefined}
            {...NEXT_FIELD_PROPS}
          />
          <NewPasswordField name="password" label="Password" onSubmitEditing={form.submit} />
        </RequestFormCard>
        <ActionButton
          mode="text"
          label="I already have an account"
          onPress={handleExistingAccount}
        />
      </ScrollContent>
    </Screen>
  );
}
