import { CompareSurveyScreen } from '../screens/compare/CompareSurveyScreen';

import { Stack } from './stack';

export const compareScreens = <Stack.Screen name="CompareSurvey" component={CompareSurveyScreen} />;
