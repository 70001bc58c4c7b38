import { signInSchema, type SignInRequest } from '@bargemark/domain';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { postSignIn } from '../../api/auth';
import { Notice } from '../../components/feedback/Notice';
import { EmailField } from '../../components/form/EmailField';
import { NEXT_FIELD_PROPS } from '../../components/form/nextFieldProps';
import { PasswordField } from '../../components/form/PasswordField';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ActionButton } from '../../components/ui/ActionButton';
import { ContentCard } from '../../components/ui/ContentCard';
import { useAction } from '../../hooks/useAction';
import { useAppServices } from '../../hooks/useServices';
import type { StackScreenProps } from '../../navigation/routes';
import { describeError } from '../../utils/describeError';
import { validateForm } from '../../utils/validateForm';

import { BrandHeader } from './components/BrandHeader';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { publicHttp, session } = useAppServices();
  const { top } = useSafeAreaInsets();
  const wasRevoked = useStore(
    session.store,
    (state) => state.status === 'signedOut' && state.wasRevoked,
  );

  const signIn = useAction(
    async (values: SignInRequest) => session.startSession(await postSignIn(publicHttp, values)),
    { showsErrorToast: false },
  );
  const form = useFormik<SignInRequest>({
    initialValues: { email: '', password: '' },
    validate: (values) => validateForm(signInSchema, values),
    onSubmit: signIn.start,
  });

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
        <ContentCard>
          <FormikProvider value={form}>
            <EmailField autoComplete="username" {...NEXT_FIELD_PROPS} />
            <PasswordField
              name="password"
              label="Password"
              autoComplete="current-password"
              returnKeyType="go"
              onSubmitEditing={() => form.handleSubmit()}
            />
          </FormikProvider>
          {signIn.error && <Notice tone="danger" message={describeError(signIn.error)} />}
          <ActionButton
            mode="contained"
            label="Sign in"
            isPending={signIn.isPending}
            onPress={form.handleSubmit}
          />
        </ContentCard>
        <ActionButton
          mode="text"
          label="Create account"
          onPress={() => navigation.navigate('CreateAccount')}
        />
      </ScrollContent>
    </View>
  );
}
