import type { ReactElement } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { AppHeader } from '../../components/layout/AppHeader';
import { useSurveyPhotos } from '../../hooks/useSurveyPhotos';
import type { StackScreenProps } from '../../navigation/routes';

import { PhotoPager } from './components/PhotoPager';

export function PhotoViewerScreen({
  navigation,
  route,
}: StackScreenProps<'PhotoViewer'>): ReactElement {
  const query = useSurveyPhotos(route.params.surveyId);
  const photos = query.data?.photos ?? [];
  const photoIds = photos.map(({ id }) => id);
  const initialIndex = photoIds.indexOf(route.params.photoId);

  function handleClose(): void {
    navigation.goBack();
  }

  if (initialIndex < 0) {
    return (
      <>
        <AppHeader title="Photo" onBack={handleClose} />
        {query.isSuccess ? (
          <EmptyState
            icon="image-off-outline"
            title="This photo was removed"
            message="Go back to see the survey as it is now."
          />
        ) : (
          <QueryState query={query} />
        )}
      </>
    );
  }
  // The pager holds an index, so it restarts when a sync changes the list.
  return (
    <PhotoPager
      key={photoIds.join()}
      photos={photos}
      initialIndex={initialIndex}
      onClose={handleClose}
    />
  );
}
