import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { PhotoThumbnail } from '../../../components/photo/PhotoThumbnail';
import { SyncBadge } from '../../../components/survey/SyncBadge';
import { AppText } from '../../../components/ui/AppText';
import { CARD_STYLE } from '../../../components/ui/ContentCard';
import { Icon } from '../../../components/ui/Icon';
import { IconAction } from '../../../components/ui/IconAction';
import type { LocalPhoto } from '../../../services/photos/photoQueries';
import { formatDateTime } from '../../../utils/formatDate';

interface PhotoCardProps {
  photo: LocalPhoto;
  index: number;
  isEditable: boolean;
  onOpen: () => void;
  onDelete: () => void;
}

function renderDeleteBackground(): ReactElement {
  return (
    <View aria-hidden className="flex-1 items-end justify-center bg-danger pr-5">
      <Icon name="trash-can-outline" color="surface" size={32} />
    </View>
  );
}

export function PhotoCard({
  photo,
  index,
  isEditable,
  onOpen,
  onDelete,
}: PhotoCardProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(): void {
    // The card stays if the deletion is cancelled or fails.
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEditable}
      containerStyle={CARD_STYLE}
      overshootRight={false}
      renderRightActions={renderDeleteBackground}
      onSwipeableWillOpen={handleSwipe}
    >
      <View className="bg-surface">
        <PhotoThumbnail photo={photo} index={index} onOpen={onOpen} />
        <View className="flex-row items-center pl-3">
          <View className="flex-1 py-2">
            <SyncBadge syncState={photo.syncState} />
            <AppText variant="caption" color="muted">
              {formatDateTime(photo.takenAt)}
            </AppText>
          </View>
          {isEditable && (
            <IconAction
              icon="trash-can-outline"
              color="muted"
              label={`Delete photo ${index + 1}`}
              onPress={onDelete}
            />
          )}
        </View>
      </View>
    </Swipeable>
  );
}
