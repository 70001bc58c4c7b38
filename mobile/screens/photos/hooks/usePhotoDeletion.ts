import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useConfirmation } from '../../../components/feedback/Confirmation';
import { useAction } from '../../../hooks/useAction';
import { useMemberContext } from '../../../hooks/useServices';
import {
  removePhoto,
  restorePhoto,
  type RemovedPhoto,
} from '../../../services/photos/photoCommands';
import type { LocalPhoto } from '../../../services/photos/photoQueries';

const DELETE_CONFIRMATION = {
  title: 'Delete this photo?',
  message: 'It is not on this phone, so deleting it cannot be undone.',
  confirmLabel: 'Delete photo',
};

export interface PhotoDeletion {
  undoableCount: number;
  deletePhoto: (photo: LocalPhoto) => void;
  undoLastDeletion: () => void;
}

/** Undo has no time limit while the screen is open, because a wet screen can swipe by itself. */
export function usePhotoDeletion(surveyId: string): PhotoDeletion {
  const context = useMemberContext();
  const requestConfirmation = useConfirmation();
  const [undoStack, setUndoStack] = useState<RemovedPhoto[]>([]);

  const deletion = useAction(async ({ id, isStored }: LocalPhoto) => {
    if (!isStored && !(await requestConfirmation(DELETE_CONFIRMATION))) return;
    const removedPhoto = await removePhoto(context, surveyId, id);
    if (isStored) setUndoStack((stack) => [...stack, removedPhoto]);
    context.device.haptics.playFeedback('warning');
    AccessibilityInfo.announceForAccessibility('Photo deleted');
  });

  const undo = useAction(async () => {
    const removedPhoto = undoStack.at(-1);
    if (!removedPhoto) return;
    await restorePhoto(context, surveyId, removedPhoto);
    setUndoStack((stack) => stack.filter((entry) => entry !== removedPhoto));
  });

  return {
    undoableCount: undoStack.length,
    deletePhoto: deletion.start,
    undoLastDeletion: undo.start,
  };
}
