import type { SignInRequest } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmailField } from '../../../components/form/EmailField';
import { NEXT_FIELD_PROPS } from '../../../components/form/nextFieldProps';
import { PasswordField } from '../../../components/form/PasswordField';
import { ActionButton } from '../../../components/ui/ActionButton';

/** The e-mail and password of an existing account, and the way to a password reset. */
export function CredentialFields(): ReactElement {
  const navigation = useNavigation();
  const { values, handleSubmit } = useFormikContext<SignInRequest>();
  return (
    <>
      <EmailField autoComplete="username" {...NEXT_FIELD_PROPS} />
      <PasswordField
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => handleSubmit()}
      />
      <View className="-my-2 max-w-full self-end">
        <ActionButton
          mode="text"
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword', { email: values.email })}
        />
      </View>
    </>
  );
}
