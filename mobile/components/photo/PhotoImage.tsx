import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { useMemberContext } from '../../hooks/useServices';

interface PhotoImageProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  /** Names a file in the member's photo directory. */
  sha256: string;
}

export function PhotoImage({ sha256, ...imageProps }: PhotoImageProps): ReactElement {
  const { device, memberId } = useMemberContext();
  const uri = device.photoStorage.openDirectory(memberId).getPhotoUri(sha256);
  // A copy in the library's disk cache would survive sign-out.
  return <Image {...imageProps} source={{ uri }} cachePolicy="memory" />;
}
