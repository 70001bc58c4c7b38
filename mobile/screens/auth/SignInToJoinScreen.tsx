import { newMembershipSchema, signInSchema } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { postSignIn } from '../../api/auth';
import { CodeField } from '../../components/form/CodeField';
import { NEXT_FIELD_PROPS } from '../../components/form/nextFieldProps';
import { RequestFormCard } from '../../components/form/RequestFormCard';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useAppServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';

import { CredentialFields } from './components/CredentialFields';

const formSchema = signInSchema.shape(newMembershipSchema.fields);

export function SignInToJoinScreen({ route }: StackScreenProps<'SignInToJoin'>): ReactElement {
  const { code = '', email = '' } = route.params;
  const { publicHttp, session } = useAppServices();
  const form = useRequestForm({
    schema: formSchema,
    initialValues: { invitationCode: code, email, password: '' },
    onSubmit: async (values) => session.startSession(await postSignIn(publicHttp, values)),
  });
  useDiscardGuard(form.formik.dirty);

  return (
    <Screen title="Join with your account" subtitle="Bargemark">
      <ScrollContent>
        <RequestFormCard form={form} submitLabel="Sign in and join">
          <AppText>You keep your other memberships, and can switch under Profile.</AppText>
          <CodeField {...NEXT_FIELD_PROPS} />
          <CredentialFields />
        </RequestFormCard>
      </ScrollContent>
    </Screen>
  );
}
