import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useToast } from '../../../components/feedback/Toast';
import { useAction } from '../../../hooks/useAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useMemberContext } from '../../../hooks/useServices';
import {
  capturePhotos,
  type CaptureResult,
  type PhotoSource,
} from '../../../services/photos/capturePhotos';
import { addPhotos } from '../../../services/photos/photoCommands';
import { ERROR_TEXTS } from '../../../utils/describeError';

export interface PhotoCapture {
  lastResult: CaptureResult | null;
  isPending: boolean;
  openPicker: (source: PhotoSource) => void;
  saveImages: (images: Uint8Array[]) => void;
}

export function usePhotoCapture(surveyId: string): PhotoCapture {
  const navigation = useNavigation();
  const context = useMemberContext();
  const showToast = useToast();
  const [lastResult, setLastResult] = useState<CaptureResult | null>(null);
  useDiscardGuard(lastResult?.status === 'unsaved');

  function handleResult(result: CaptureResult): void {
    setLastResult(result);
    if (result.status === 'added') {
      context.device.haptics.playFeedback('success');
    } else if (result.status === 'truncated') {
      showToast(`${ERROR_TEXTS.photo_limit_exceeded}. The rest were not added.`, 'danger');
    } else if (result.status === 'conflict') {
      navigation.navigate('Conflict', { conflictId: result.conflictId });
    }
  }

  const capture = useAction(async (source: PhotoSource) =>
    handleResult(await capturePhotos(context, surveyId, source)),
  );
  const save = useAction(async (images: Uint8Array[]) =>
    handleResult(await addPhotos(context, surveyId, images)),
  );

  return {
    lastResult,
    isPending: capture.isPending || save.isPending,
    openPicker: capture.start,
    saveImages: save.start,
  };
}
