import { ExportScreen } from '../screens/export/ExportScreen';

import { Stack } from './stack';

export const exportScreens = <Stack.Screen name="Export" component={ExportScreen} />;
