import type { ReactElement } from 'react';

import { Notice } from '../../../components/feedback/Notice';
import { useSurveyPhotos } from '../../../hooks/useSurveyPhotos';
import { formatCount } from '../../../utils/formatText';

interface MissingPhotosNoticeProps {
  surveyId: string;
}

export function MissingPhotosNotice({ surveyId }: MissingPhotosNoticeProps): ReactElement | null {
  const photos = useSurveyPhotos(surveyId).data?.photos ?? [];
  const missingCount = photos.filter(({ isStored }) => !isStored).length;
  if (missingCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${formatCount(missingCount, 'photo')} not on this phone`}
      message="A photo that cannot be downloaded is named as missing in the PDF."
    />
  );
}
