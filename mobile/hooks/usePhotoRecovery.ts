import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { recoverCapturedPhotos } from '../services/photos/capturePhotos';

import { useAction } from './useAction';
import { useMemberContext } from './useServices';

/** After Android killed the app behind the camera, stores the photo and reopens its screens. */
export function usePhotoRecovery(): void {
  const navigation = useNavigation();
  const context = useMemberContext();

  const recovery = useAction(async () => {
    const result = await recoverCapturedPhotos(context);
    if (result?.status === 'conflict') {
      navigation.navigate('Conflict', { conflictId: result.conflictId });
    } else if (result) {
      navigation.navigate('Survey', { surveyId: result.surveyId });
      navigation.navigate('Photos', { surveyId: result.surveyId });
    }
  });

  const startRecovery = useEffectEvent(() => recovery.start());
  useEffect(() => startRecovery(), []);
}
