import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { fitContainer, type Size } from 'react-native-zoom-toolkit';

import { PhotoImage } from '../../../components/photo/PhotoImage';
import type { LocalPhoto } from '../../../services/photos/photoQueries';

const DEFAULT_ASPECT_RATIO = 3 / 4;

interface FittedPhotoProps {
  photo: LocalPhoto;
  containerSize: Size<number>;
}

/** Has exactly the size of its image, from which the gallery derives how far it can be panned. */
export function FittedPhoto({ photo, containerSize }: FittedPhotoProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const size = fitContainer(aspectRatio, containerSize);
  if (!photo.isStored) return <View style={size} />;

  return (
    <PhotoImage
      sha256={photo.sha256}
      style={size}
      contentFit="contain"
      // A bitmap scaled down to the view would blur the draft marks when zoomed.
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  );
}
