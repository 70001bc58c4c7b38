import { PhotosScreen } from '../screens/photos/PhotosScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';

import { Stack } from './stack';

export const photoScreens = (
  <Stack.Group>
    <Stack.Screen name="Photos" component={PhotosScreen} />
    {/* The back swipe would take the swipe to the previous photo. */}
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ headerShown: false, gestureEnabled: false, animation: 'fade' }}
    />
  </Stack.Group>
);
