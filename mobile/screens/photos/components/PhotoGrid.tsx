import { canEditSurvey } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SyncProblemNotice } from '../../../components/survey/SyncProblemNotice';
import { useMember } from '../../../hooks/useServices';
import type { SurveyPhotos } from '../../../services/photos/photoQueries';
import { usePhotoCapture } from '../hooks/usePhotoCapture';
import { usePhotoDeletion } from '../hooks/usePhotoDeletion';

import { PhotoActions } from './PhotoActions';
import { PhotoCard } from './PhotoCard';

// Above this, a card's upload state no longer fits beside its delete button in two columns.
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface PhotoGridProps {
  surveyPhotos: SurveyPhotos;
}

export function PhotoGrid({ surveyPhotos: { survey, photos } }: PhotoGridProps): ReactElement {
  const navigation = useNavigation();
  const isEditable = canEditSurvey(useMember(), survey);
  const capture = usePhotoCapture(survey.id);
  const deletion = usePhotoDeletion(survey.id);
  const { fontScale } = useWindowDimensions();
  const widthClass = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 'w-full sm:w-1/2' : 'w-1/2 sm:w-1/3';

  return (
    <>
      <ScrollContent>
        <SyncProblemNotice recordId={survey.id} />
        {!isEditable && (
          <Notice tone="primary" message="This survey’s photos can no longer be changed." />
        )}
        {isEditable && photos.length === 0 && (
          <EmptyState
            icon="camera-outline"
            title="No photos yet"
            message="Photograph each draft mark with its waterline, so that reviewers can check your readings."
          />
        )}
        <View className="-m-1.5 flex-row flex-wrap">
          {photos.map((photo, index) => (
            <View key={photo.id} className={`p-1.5 ${widthClass}`}>
              <PhotoCard
                photo={photo}
                index={index}
                isEditable={isEditable}
                onOpen={() =>
                  navigation.navigate('PhotoViewer', { surveyId: survey.id, photoId: photo.id })
                }
                onDelete={() => deletion.deletePhoto(photo)}
              />
            </View>
          ))}
        </View>
      </ScrollContent>
      {(isEditable || capture.lastResult?.status === 'unsaved') && (
        <PhotoActions photoCount={photos.length} capture={capture} deletion={deletion} />
      )}
    </>
  );
}
