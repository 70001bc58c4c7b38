import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { PhotoThumbnail } from '../../../components/photo/PhotoThumbnail';
import { AppText } from '../../../components/ui/AppText';
import { IconAction } from '../../../components/ui/IconAction';
import { COLORS } from '../../../constants/colors';
import type { LocalPhoto } from '../../../services/photos/photoQueries';
import { formatDateTime } from '../../../utils/formatDate';

import { FittedPhoto } from './FittedPhoto';

const FRAME_STYLE = { flex: 1, backgroundColor: COLORS.text };
// The current photo and its neighbours: each is decoded at full size.
const MOUNTED_PHOTO_COUNT = 3;
const PHOTO_GAP = 16;
const MAX_ZOOM_SCALE = 5;

interface PhotoPagerProps {
  photos: LocalPhoto[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoPager({ photos, initialIndex, onClose }: PhotoPagerProps): ReactElement {
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [gallerySize, setGallerySize] = useState({ width: 0, height: 0 });
  const currentPhoto = photos[index];

  return (
    <SafeAreaView style={FRAME_STYLE}>
      <StatusBar style="light" />
      <View className="flex-row items-center gap-1 px-1 py-2">
        <IconAction icon="close" label="Close" color="surface" onPress={onClose} />
        <View className="flex-1">
          <AppText
            variant="strong"
            color="surface"
            accessibilityRole="header"
            accessibilityLiveRegion="polite"
          >
            Photo {index + 1} of {photos.length}
          </AppText>
          <AppText variant="detail" color="mutedTint">
            {currentPhoto && formatDateTime(currentPhoto.takenAt)}
          </AppText>
        </View>
      </View>

      <View
        className="flex-1 justify-center"
        onLayout={({ nativeEvent }) => setGallerySize(nativeEvent.layout)}
      >
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          windowSize={MOUNTED_PHOTO_COUNT}
          gap={PHOTO_GAP}
          maxScale={MAX_ZOOM_SCALE}
          tapOnEdgeToItem={false}
          keyExtractor={({ id }) => id}
          renderItem={(photo) => <FittedPhoto photo={photo} containerSize={gallerySize} />}
          onIndexChange={setIndex}
        />
        {/* The gallery takes every touch on its items, so the retry lies above it. */}
        {currentPhoto && !currentPhoto.isStored && (
          <View className="absolute w-40 self-center overflow-hidden rounded-xl">
            <PhotoThumbnail key={currentPhoto.id} photo={currentPhoto} index={index} />
          </View>
        )}
      </View>

      <View className="flex-row items-center gap-2 px-1 py-2">
        <IconAction
          icon="chevron-left"
          label="Previous photo"
          color="surface"
          isDisabled={index === 0}
          onPress={() => galleryRef.current?.setIndex(index - 1)}
        />
        <AppText variant="detail" color="mutedTint" className="flex-1 text-center">
          Pinch or double-tap to zoom
        </AppText>
        <IconAction
          icon="chevron-right"
          label="Next photo"
          color="surface"
          isDisabled={index === photos.length - 1}
          onPress={() => galleryRef.current?.setIndex(index + 1)}
        />
      </View>
    </SafeAreaView>
  );
}
