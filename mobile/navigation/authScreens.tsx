import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';

import { Stack } from './stack';

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
  </Stack.Group>
);
