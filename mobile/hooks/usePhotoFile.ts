import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { NetworkError } from '../core/http/errors';
import { downloadPhoto } from '../services/photos/downloadPhoto';
import type { LocalPhoto } from '../services/photos/photoQueries';

import { useMemberContext, useSyncStatus } from './useServices';

type PhotoFileState = 'stored' | 'downloading' | 'notUploaded' | 'offline' | 'failed';

interface PhotoFile {
  state: PhotoFileState;
  retryDownload: () => void;
  /** Call it when the stored file cannot be displayed. */
  markUnreadable: () => void;
}

/** Downloads the file of `photo` if the device lacks it, and again when the connection returns. */
export function usePhotoFile(photo: LocalPhoto): PhotoFile {
  const context = useMemberContext();
  const isOffline = useSyncStatus(({ failure }) => failure === 'offline');
  const [isUnreadable, setIsUnreadable] = useState(false);
  const { isFetching, isSuccess, error, refetch } = useQuery({
    queryKey: ['photoFile', photo.id, photo.sha256],
    queryFn: () => downloadPhoto(context, photo).then(() => null),
    enabled: !photo.isStored && photo.remoteKey !== null && !isOffline,
  });

  function getState(): PhotoFileState {
    if (isFetching) return 'downloading';
    if (isUnreadable) return 'failed';
    if (photo.isStored || isSuccess) return 'stored';
    if (photo.remoteKey === null) return 'notUploaded';
    return isOffline || error instanceof NetworkError ? 'offline' : 'failed';
  }

  return {
    state: getState(),
    retryDownload: () => {
      setIsUnreadable(false);
      void refetch({ cancelRefetch: false });
    },
    markUnreadable: () => setIsUnreadable(true),
  };
}
