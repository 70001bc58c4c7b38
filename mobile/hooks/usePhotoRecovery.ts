import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useConfirmation } from '../components/feedback/Confirmation';
import {
  recoverCapturedPhotos,
  storePhotos,
  type StorePhotosResult,
} from '../services/photos/capturePhotos';

import { useAction } from './useAction';
import { useMemberContext } from './useServices';

// A tap outside the dialog cancels, so cancelling must be the answer that keeps the photo.
const DISCARD_CONFIRMATION = {
  title: 'Your last photo is not saved',
  message: 'Check that the phone has free space, then try again.',
  confirmLabel: 'Discard photo',
  cancelLabel: 'Try again',
};

/** After Android killed the app behind the camera, stores the photo and reopens its screens. */
export function usePhotoRecovery(): void {
  const navigation = useNavigation();
  const context = useMemberContext();
  const requestConfirmation = useConfirmation();

  const recovery = useAction(async () => {
    const firstResult = await recoverCapturedPhotos(context);
    if (!firstResult) return;

    const { surveyId } = firstResult;
    let result: StorePhotosResult = firstResult;
    while (result.status === 'unsaved') {
      if (await requestConfirmation(DISCARD_CONFIRMATION)) return;
      result = await storePhotos(context, surveyId, result.images);
    }

    if (result.status === 'conflict') {
      navigation.navigate('Conflict', { conflictId: result.conflictId });
    } else {
      navigation.navigate('Survey', { surveyId });
      navigation.navigate('Photos', { surveyId });
    }
  });

  const startRecovery = useEffectEvent(() => recovery.start());
  useEffect(() => startRecovery(), []);
}
