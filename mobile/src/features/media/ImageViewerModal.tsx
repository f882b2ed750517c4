import type { Attachment } from '@stopfolio/core/records/attachment';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { FullScreenModal } from '../../components/FullScreenModal';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useIsWide } from '../../hooks/useIsWide';
import { createLazyComponent } from '../../components/LazyComponent';
import { MeasuredView } from '../../components/MeasuredView';

const ZoomGallery = createLazyComponent(async () => (await import('./ZoomGallery')).ZoomGallery);

export interface ImageViewerModalProps {
  images: Attachment[];
  /** One of `images`. */
  image: Attachment;
  title?: string;
  /** Buttons under the image. */
  actions?: ReactNode;
  /** Called with the image to show next, or with undefined to close. */
  onChange: (mediaId: string | undefined) => void;
}

export function ImageViewerModal({
  images,
  image,
  title,
  actions,
  onChange,
}: ImageViewerModalProps): ReactNode {
  const { t } = useTranslation('media');
  const isWide = useIsWide();
  const index = images.indexOf(image);
  const hasSeveral = images.length > 1;
  const shownTitle = title || image.name || t('viewer.photo');
  const showImage = (newIndex: number): void => onChange(images[newIndex]?.mediaId);
  const closeViewer = (): void => onChange(undefined);
  const showPrevious = index > 0 ? () => showImage(index - 1) : undefined;
  const showNext = index < images.length - 1 ? () => showImage(index + 1) : undefined;

  return (
    <FullScreenModal
      label={shownTitle}
      onClose={closeViewer}
      keyHandlers={{ ArrowLeft: showPrevious, ArrowRight: showNext }}>
      <Screen
        title={shownTitle}
        subtitle={
          hasSeveral ? t('viewer.position', { number: index + 1, total: images.length }) : undefined
        }
        width="full"
        onClose={closeViewer}
        footer={
          <>
            <Row>
              {hasSeveral && (
                <IconButton
                  icon={ChevronLeft}
                  label={t('viewer.previous')}
                  disabled={!showPrevious}
                  onPress={showPrevious}
                />
              )}
              <Column fills>
                <AppText variant="help" align="center">
                  {t(isWide ? 'viewer.zoomHintWide' : 'viewer.zoomHint')}
                </AppText>
              </Column>
              {hasSeveral && (
                <IconButton
                  icon={ChevronRight}
                  label={t('viewer.next')}
                  disabled={!showNext}
                  onPress={showNext}
                />
              )}
            </Row>
            {actions && (
              <Row wraps justify="center">
                {actions}
              </Row>
            )}
          </>
        }>
        <MeasuredView>
          {size => (
            <ZoomGallery images={images} index={index} size={size} onIndexChange={showImage} />
          )}
        </MeasuredView>
      </Screen>
    </FullScreenModal>
  );
}
