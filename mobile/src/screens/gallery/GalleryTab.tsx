import { addTripPhoto, listGalleryPhotos } from '@stopfolio/core/gallery/galleryPhotos';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { FloatingAddButton } from '../../components/FloatingAddButton';
import { LoadingState } from '../../components/LoadingState';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { VirtualList } from '../../components/VirtualList';
import { useIsWide } from '../../hooks/useIsWide';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { spacing } from '../../theme/tokens';
import { useCaptureFlow } from '../../features/capture/useCaptureFlow';
import { ImportProgress } from '../../features/media/ImportProgress';
import { Thumbnail } from '../../features/media/Thumbnail';
import { useIncomingFiles } from '../../features/media/useIncomingFiles';
import { GalleryViewer } from '../../features/gallery/GalleryViewer';

export interface GalleryTabProps {
  trip: Trip;
}

const COLUMN_COUNTS = { narrow: 3, wide: 4 };

export function GalleryTab({ trip }: GalleryTabProps): ReactNode {
  const { t } = useTranslation(['gallery', 'media']);
  const { store } = useServices();
  const isWide = useIsWide();
  const photos = useStoreQuery({
    key: ['galleryPhotos', trip.id],
    recordTypes: ['trip', 'photo', 'card'],
    read: () => listGalleryPhotos(store, trip.id),
  });
  const [openedMediaId, setOpenedMediaId] = useState<string>();
  const { openLibrary, addFiles, isImporting } = useCaptureFlow({
    subject: 'photo',
    onPage: image => addTripPhoto(store, trip.id, image),
  });
  useIncomingFiles(addFiles);

  if (!photos) {
    return <LoadingState />;
  }
  if (photos.length === 0) {
    return (
      <EmptyState
        icon={Images}
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('add'), isBusy: isImporting, onPress: openLibrary }}
      />
    );
  }
  const openedPhoto = photos.find(({ image }) => image.mediaId === openedMediaId);
  return (
    <Column fills>
      <VirtualList
        data={photos}
        numColumns={COLUMN_COUNTS[isWide ? 'wide' : 'narrow']}
        ItemSeparatorComponent={null}
        keyExtractor={({ image }) => image.mediaId}
        ListHeaderComponent={
          <Row justify="space-between" style={styles.cell}>
            <AppText variant="caption">{t('photoCount', { count: photos.length })}</AppText>
            {isImporting && <ImportProgress />}
          </Row>
        }
        renderItem={({ item: { image, isCover }, index }) => (
          <View style={styles.cell}>
            <Thumbnail
              image={image}
              name={image.name || t('media:attachment.photo', { number: index + 1 })}
              onPress={() => setOpenedMediaId(image.mediaId)}
            />
            {isCover && (
              <View style={styles.badge}>
                <StatusBadge tone="filled" label={t('cover')} />
              </View>
            )}
          </View>
        )}
      />
      <FloatingAddButton label={t('add')} onPress={openLibrary} />
      {openedPhoto && (
        <GalleryViewer
          trip={trip}
          photos={photos}
          photo={openedPhoto}
          onChange={setOpenedMediaId}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { padding: spacing.xs },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md, pointerEvents: 'none' },
});
