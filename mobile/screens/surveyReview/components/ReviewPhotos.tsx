import type { Survey } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoThumbnail } from '../../../components/photo/PhotoThumbnail';
import { Section } from '../../../components/ui/Section';
import { useSurveyPhotos } from '../../../hooks/useSurveyPhotos';

interface ReviewPhotosProps {
  survey: Survey;
}

export function ReviewPhotos({ survey }: ReviewPhotosProps): ReactElement | null {
  const navigation = useNavigation();
  const photos = useSurveyPhotos(survey.id).data?.photos ?? [];
  if (photos.length === 0) return null;

  return (
    <Section title="Photos">
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <View key={photo.id} className="w-1/4 p-1">
            <View className="overflow-hidden rounded-lg">
              <PhotoThumbnail
                photo={photo}
                index={index}
                onOpen={() =>
                  navigation.navigate('PhotoViewer', { surveyId: survey.id, photoId: photo.id })
                }
              />
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}
