import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignInToJoinScreen } from '../screens/auth/SignInToJoinScreen';

import { Stack } from './stack';

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    {/* A form reads its parameters once, so a link with another code opens a new screen. */}
    <Stack.Screen
      name="Invitation"
      component={CreateAccountScreen}
      getId={({ params }) => params.code}
    />
    <Stack.Screen name="SignInToJoin" component={SignInToJoinScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </Stack.Group>
);
