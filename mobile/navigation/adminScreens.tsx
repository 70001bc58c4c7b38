import { AdminGuard } from '../components/admin/AdminGuard';
import { BargeFormScreen } from '../screens/barges/BargeFormScreen';
import { BargeScreen } from '../screens/barges/BargeScreen';
import { BargesScreen } from '../screens/barges/BargesScreen';
import { ClientFormScreen } from '../screens/clients/ClientFormScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { MemberFormScreen } from '../screens/members/MemberFormScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TableEditorScreen } from '../screens/tableEditor/TableEditorScreen';
import { TableImportScreen } from '../screens/tableImport/TableImportScreen';

import { Stack } from './stack';

export const adminScreens = (
  <Stack.Group screenLayout={({ children }) => <AdminGuard>{children}</AdminGuard>}>
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="MemberForm" component={MemberFormScreen} />
    <Stack.Screen name="Clients" component={ClientsScreen} />
    <Stack.Screen name="ClientForm" component={ClientFormScreen} />
    <Stack.Screen name="Barges" component={BargesScreen} />
    <Stack.Screen name="Barge" component={BargeScreen} />
    <Stack.Screen name="BargeForm" component={BargeFormScreen} />
    <Stack.Screen name="TableEditor" component={TableEditorScreen} />
    <Stack.Screen name="TableImport" component={TableImportScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </Stack.Group>
);
