import { LIMITS } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Notice } from '../../../components/feedback/Notice';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useServices';
import { ERROR_TEXTS } from '../../../utils/describeError';
import { formatCount } from '../../../utils/formatText';
import type { PhotoCapture } from '../hooks/usePhotoCapture';
import type { PhotoDeletion } from '../hooks/usePhotoDeletion';

interface PhotoActionsProps {
  photoCount: number;
  capture: PhotoCapture;
  deletion: PhotoDeletion;
}

/** The notices are in the bar, because the top of a long grid is scrolled out of view. */
export function PhotoActions({ photoCount, capture, deletion }: PhotoActionsProps): ReactElement {
  const openSettings = useAction(useDevice().lifecycle.openSystemSettings);
  const { lastResult, isPending } = capture;
  const isFull = photoCount >= LIMITS.photoCount;
  const isDisabled = isFull || isPending || lastResult?.status === 'unsaved';

  return (
    <ActionBar>
      {lastResult?.status === 'denied' && (
        <Notice tone="warning" message="Allow Bargemark to use the camera in Settings.">
          <ActionButton tone="warning" label="Open Settings" onPress={openSettings.start} />
        </Notice>
      )}
      {lastResult?.status === 'unsaved' && (
        <Notice
          tone="danger"
          message={`${formatCount(lastResult.images.length, 'photo')} could not be saved. Check that the phone has free space.`}
        >
          <ActionButton
            tone="danger"
            label="Try again"
            onPress={() => capture.saveImages(lastResult.images)}
          />
        </Notice>
      )}
      {deletion.undoableCount > 0 && (
        <View className="flex-row items-center rounded-lg bg-primaryTint pl-4">
          <AppText className="flex-1">
            {formatCount(deletion.undoableCount, 'photo')} deleted
          </AppText>
          <ActionButton mode="text" label="Undo" onPress={deletion.undoLastDeletion} />
        </View>
      )}
      <View className="flex-row items-center justify-between">
        <AppText
          variant="label"
          color={isFull ? 'warning' : 'muted'}
          accessibilityLiveRegion="polite"
        >
          {isFull
            ? ERROR_TEXTS.photo_limit_exceeded
            : `${photoCount} of ${LIMITS.photoCount} photos`}
        </AppText>
        {isPending && <ActivityIndicator size={16} accessibilityLabel="Adding photos" />}
      </View>
      <ButtonRow>
        <ActionButton
          icon="image-multiple-outline"
          label="Gallery"
          isDisabled={isDisabled}
          onPress={() => capture.openPicker('gallery')}
        />
        <ActionButton
          mode="contained"
          icon="camera"
          label="Camera"
          isDisabled={isDisabled}
          onPress={() => capture.openPicker('camera')}
        />
      </ButtonRow>
    </ActionBar>
  );
}
