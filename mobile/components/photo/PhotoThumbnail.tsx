import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { usePhotoFile } from '../../hooks/usePhotoFile';
import type { LocalPhoto } from '../../services/photos/photoQueries';
import { joinDetails } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

import { PhotoImage } from './PhotoImage';

const MISSING_FILE_STATES = {
  downloading: { icon: 'cloud-download-outline', label: 'Loading…', canRetry: false },
  notUploaded: { icon: 'cloud-upload-outline', label: 'Still uploading', canRetry: false },
  offline: { icon: 'wifi-off', label: 'Offline. Tap to retry', canRetry: true },
  failed: { icon: 'reload-alert', label: 'Failed. Tap to retry', canRetry: true },
} as const;

interface PhotoThumbnailProps {
  photo: LocalPhoto;
  index: number;
  /** Without it, a press can only retry a download. */
  onOpen?: () => void;
}

/** A square that fills its parent's width. After a failed download, a press retries it. */
export function PhotoThumbnail({ photo, index, onOpen }: PhotoThumbnailProps): ReactElement {
  const { state, retryDownload, markUnreadable } = usePhotoFile(photo);
  const missingFile = state === 'stored' ? null : MISSING_FILE_STATES[state];
  return (
    <TouchableRipple
      borderless
      accessibilityRole="button"
      accessibilityLabel={joinDetails(`Photo ${index + 1}`, missingFile?.label)}
      onPress={missingFile?.canRetry ? retryDownload : onOpen}
    >
      <View className="aspect-square w-full items-center justify-center gap-0.5 bg-mutedTint p-1">
        {missingFile ? (
          <>
            <Icon name={missingFile.icon} color="muted" />
            <AppText
              variant="caption"
              color="muted"
              className="text-center"
              numberOfLines={2}
              adjustsFontSizeToFit
            >
              {missingFile.label}
            </AppText>
          </>
        ) : (
          <PhotoImage
            sha256={photo.sha256}
            style={StyleSheet.absoluteFill}
            onError={markUnreadable}
          />
        )}
      </View>
    </TouchableRipple>
  );
}
