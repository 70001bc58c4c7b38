import { DomainError, signInSchema } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { postSignIn } from '../../api/auth';
import { Notice } from '../../components/feedback/Notice';
import { RequestFormCard, type RefusalTexts } from '../../components/form/RequestFormCard';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ActionButton } from '../../components/ui/ActionButton';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useAppServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';

import { BrandHeader } from './components/BrandHeader';
import { CredentialFields } from './components/CredentialFields';

const NO_MEMBERSHIP_TEXTS: RefusalTexts = {
  invalid_credentials:
    'You are no longer a member of any organization. Ask your admin to restore you, or join with an invitation code.',
};

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { publicHttp, session } = useAppServices();
  const { top } = useSafeAreaInsets();
  const wasRevoked = useStore(
    session.store,
    (state) => state.status === 'signedOut' && state.wasRevoked,
  );

  const form = useRequestForm({
    schema: signInSchema,
    initialValues: { email: '', password: '' },
    onSubmit: async (values) => session.startSession(await postSignIn(publicHttp, values)),
  });
  const { email } = form.formik.values;
  const hasNoMembership = form.error instanceof DomainError && form.error.details?.hasNoMembership;

  function handleJoin(): void {
    navigation.navigate(hasNoMembership ? 'SignInToJoin' : 'CreateAccount', { code: '', email });
  }

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <ScrollContent>
        <BrandHeader />
        {wasRevoked && (
          <Notice
            tone="primary"
            message="You were signed out. Work that was not uploaded stays on this phone until you sign in again."
          />
        )}
        <RequestFormCard
          form={form}
          submitLabel="Sign in"
          refusalTexts={hasNoMembership ? NO_MEMBERSHIP_TEXTS : undefined}
        >
          <CredentialFields />
        </RequestFormCard>
        <ButtonRow>
          <ActionButton
            label="Create account"
            onPress={() => navigation.navigate('CreateAccount', { email })}
          />
          <ActionButton label="Join with a code" onPress={handleJoin} />
        </ButtonRow>
      </ScrollContent>
    </View>
  );
}
