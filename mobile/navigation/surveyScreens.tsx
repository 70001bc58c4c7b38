import { CalculationScreen } from '../screens/calculation/CalculationScreen';
import { CompareSurveyScreen } from '../screens/compare/CompareSurveyScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { PhotosScreen } from '../screens/photos/PhotosScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { SendBackScreen } from '../screens/sendBack/SendBackScreen';
import { SignatureScreen } from '../screens/signature/SignatureScreen';
import { SurveyScreen } from '../screens/survey/SurveyScreen';
import { ConflictScreen } from '../screens/sync/ConflictScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';

import { Stack } from './stack';

export const surveyScreens = (
  <Stack.Group>
    <Stack.Screen name="Survey" component={SurveyScreen} getId={({ params }) => params.surveyId} />
    <Stack.Screen name="Calculation" component={CalculationScreen} />
    {/* The back swipe would take a stroke that starts near the edge. */}
    <Stack.Screen
      name="Signature"
      component={SignatureScreen}
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="SendBack" component={SendBackScreen} />
    <Stack.Screen name="Photos" component={PhotosScreen} />
    {/* The back swipe would take the swipe to the previous photo. */}
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ headerShown: false, gestureEnabled: false, animation: 'fade' }}
    />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="CompareSurvey" component={CompareSurveyScreen} />
    <Stack.Screen name="Sync" component={SyncScreen} />
    <Stack.Screen name="Conflict" component={ConflictScreen} />
  </Stack.Group>
);
