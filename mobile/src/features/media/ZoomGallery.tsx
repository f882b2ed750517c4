import type { Attachment } from '@stopfolio/core/records/attachment';
import type { Size } from '@stopfolio/core/foundation/geometry';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { spacing } from '../../theme/tokens';
import { MediaImage } from './MediaImage';
import { MissingFileState } from './MissingFileState';
import { useMediaUri } from './useMediaUri';

export interface ZoomGalleryProps {
  images: Attachment[];
  index: number;
  size: Size;
  onIndexChange: (index: number) => void;
}

const PHOTO_MAX_SCALE = 4;

function fitImage({ width, height }: Attachment, size: Size): Size {
  return fitContainer((width ?? 1) / (height ?? 1), size);
}

/** A long screenshot zooms further than a photo: to the viewer's width, or to its own if less. */
function calculateMaxScale(image: Attachment, size: Size): number {
  const readingWidth = Math.min(size.width, image.width ?? 0);
  return Math.max(PHOTO_MAX_SCALE, readingWidth / fitImage(image, size).width);
}

export function ZoomGallery({ images, index, size, onIndexChange }: ZoomGalleryProps): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const [initialIndex] = useState(index);
  const shownIndex = useRef(index);
  const shownImage = images[index];

  useEffect(() => {
    if (index !== shownIndex.current) {
      galleryRef.current?.setIndex(index);
    }
  }, [index]);

  return (
    <GestureHandlerRootView>
      <Gallery
        ref={galleryRef}
        data={images}
        initialIndex={initialIndex}
        keyExtractor={image => image.mediaId}
        renderItem={image => <FittedImage image={image} size={size} />}
        windowSize={3}
        gap={spacing.lg}
        maxScale={shownImage && calculateMaxScale(shownImage, size)}
        tapOnEdgeToItem={false}
        onIndexChange={newIndex => {
          shownIndex.current = newIndex;
          onIndexChange(newIndex);
        }}
      />
    </GestureHandlerRootView>
  );
}

function FittedImage({ image, size }: { image: Attachment; size: Size }): ReactNode {
  if (useMediaUri(image.mediaId) === null) {
    return (
      <View style={size}>
        <MissingFileState />
      </View>
    );
  }
  return <MediaImage mediaId={image.mediaId} isZoomable style={fitImage(image, size)} />;
}
