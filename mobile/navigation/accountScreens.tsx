import { AddMembershipScreen } from '../screens/profile/AddMembershipScreen';
import { ChangeNameScreen } from '../screens/profile/ChangeNameScreen';
import { ChangePasswordScreen } from '../screens/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { MembershipsScreen } from '../screens/profile/MembershipsScreen';

import { Stack } from './stack';

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="ChangeName" component={ChangeNameScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="Memberships" component={MembershipsScreen} />
    <Stack.Screen
      name="AddMembership"
      component={AddMembershipScreen}
      getId={({ params }) => params.code}
    />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
