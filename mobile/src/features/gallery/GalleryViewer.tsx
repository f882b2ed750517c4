import {
  setCoverPhoto,
  setPhotoDeleted,
  type GalleryPhoto,
} from '@stopfolio/core/gallery/galleryPhotos';
import type { Photo, Trip } from '@stopfolio/core/records/recordTypes';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { showUndoSnackbar } from '../../hooks/useSnackbarStore';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { ImageViewerModal, type ImageViewerModalProps } from '../media/ImageViewerModal';

export interface GalleryViewerProps extends Pick<ImageViewerModalProps, 'onChange'> {
  trip: Trip;
  photos: GalleryPhoto[];
  photo: GalleryPhoto;
}

export function GalleryViewer({
  trip,
  photos,
  photo: { image, owner, isCover },
  onChange,
}: GalleryViewerProps): ReactNode {
  const { t } = useTranslation(['gallery', 'common']);
  const { store } = useServices();
  const navigation = useAppNavigation();
  const toggleCover = useAction(() =>
    setCoverPhoto(store, trip.id, isCover ? null : image.mediaId),
  );
  const restorePhoto = useAction((photo: Photo) => setPhotoDeleted(store, photo, isCover, false));
  const deletePhoto = useAction(async (photo: Photo) => {
    await setPhotoDeleted(store, photo, isCover, true);
    onChange(undefined);
    showUndoSnackbar(t('common:deletedMessage', { kind: t('common:recordTypes.photo') }), () =>
      restorePhoto(photo),
    );
  });

  function openCard(): void {
    onChange(undefined);
    navigation.navigate('CardDetail', { cardId: owner.id });
  }

  return (
    <ImageViewerModal
      images={photos.map(photo => photo.image)}
      image={image}
      title={owner.type === 'card' ? owner.data.title : trip.data.name}
      onChange={onChange}
      actions={
        <>
          <PillButton
            variant={isCover ? 'outlined' : 'filled'}
            label={t(isCover ? 'removeCover' : 'setCover')}
            onPress={toggleCover}
          />
          {owner.type === 'card' ? (
            <PillButton variant="outlined" label={t('openCard')} onPress={openCard} />
          ) : (
            <IconButton
              icon={Trash}
              tone="danger"
              label={t('delete')}
              onPress={() => deletePhoto(owner)}
            />
          )}
        </>
      }
    />
  );
}
