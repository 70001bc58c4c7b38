import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '../../../components/feedback/Notice';
import type { SurveyAutosave } from '../../../services/editor/surveyAutosave';

interface SaveFailureNoticeProps {
  autosave: SurveyAutosave;
}

/** Belongs above the scrolling form, where neither scrolling nor the keyboard hides it. */
export function SaveFailureNotice({ autosave }: SaveFailureNoticeProps): ReactElement | null {
  const hasFailed = useStore(autosave.statusStore, (status) => status.hasFailed);
  if (!hasFailed) return null;
  return (
    <View className="w-full max-w-2xl self-center px-4 py-2">
      <Notice
        tone="danger"
        title="Not saved"
        message="Your input is still here. Free some storage on this phone, then press Save."
      />
    </View>
  );
}
