import {
  findOriginalFormat,
  isImageAttachment,
  UNKNOWN_MIME_TYPE,
  type Attachment,
} from '@stopfolio/core/records/attachment';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { useFormatters } from '../../hooks/useFormatters';
import { sizes, spacing } from '../../theme/tokens';
import { ImageViewerModal } from './ImageViewerModal';
import { OriginalViewerModal } from './OriginalViewerModal';
import { PdfViewerModal } from './PdfViewerModal';
import { Thumbnail } from './Thumbnail';

export interface AttachmentItemsProps {
  attachments: Attachment[];
  onRemove?: (attachment: Attachment) => void;
}

/** Photos as thumbnails and other files as rows. A press opens the full-screen viewer. */
export function AttachmentItems({ attachments, onRemove }: AttachmentItemsProps): ReactNode {
  const { t } = useTranslation('media');
  const { formatByteCount } = useFormatters();
  const [openedMediaId, setOpenedMediaId] = useState<string>();
  if (attachments.length === 0) {
    return null;
  }
  const images = attachments.filter(isImageAttachment);
  const files = attachments.filter(
    file => file.mimeType === 'application/pdf' || findOriginalFormat(file),
  );
  const unknownFiles = attachments.filter(({ mimeType }) => mimeType === UNKNOWN_MIME_TYPE);
  const openedImage = images.find(({ mediaId }) => mediaId === openedMediaId);
  const openedFile = files.find(({ mediaId }) => mediaId === openedMediaId);
  const openedFormat = openedFile && findOriginalFormat(openedFile);
  const closeViewer = (): void => setOpenedMediaId(undefined);

  const renderRemoveButton = (attachment: Attachment, name: string): ReactNode =>
    onRemove && (
      <IconButton
        icon={X}
        tone="neutral"
        label={t('field.remove', { name })}
        onPress={() => onRemove(attachment)}
      />
    );

  return (
    <Column gap="sm">
      {images.length > 0 && (
        <Row wraps gap="sm">
          {images.map((image, index) => {
            const name = image.name || t('attachment.photo', { number: index + 1 });
            return (
              <View key={image.mediaId} style={styles.cell}>
                <Thumbnail
                  image={image}
                  name={name}
                  onPress={() => setOpenedMediaId(image.mediaId)}
                />
                <View style={styles.corner}>{renderRemoveButton(image, name)}</View>
              </View>
            );
          })}
        </Row>
      )}
      {files.map(file => {
        const format = findOriginalFormat(file);
        const name = format ? t('original.title') : file.name || t('attachment.pdf');
        return (
          <ListRow
            key={file.mediaId}
            icon={FileText}
            title={name}
            caption={
              format
                ? file.name || t(`original.formats.${format}`)
                : formatByteCount(file.byteCount)
            }
            aria-label={t('attachment.open', { name })}
            trailing={onRemove && null}
            action={renderRemoveButton(file, name)}
            onPress={() => setOpenedMediaId(file.mediaId)}
          />
        );
      })}
      {unknownFiles.map(file => {
        const name = file.name || t('attachment.file');
        return (
          <ListRow
            key={file.mediaId}
            icon={FileText}
            tone="neutral"
            title={name}
            description={t('attachment.needsUpdate')}
            action={renderRemoveButton(file, name)}
          />
        );
      })}
      {openedImage && (
        <ImageViewerModal images={images} image={openedImage} onChange={setOpenedMediaId} />
      )}
      {openedFile &&
        (openedFormat ? (
          <OriginalViewerModal
            attachment={openedFile}
            format={openedFormat}
            onClose={closeViewer}
          />
        ) : (
          <PdfViewerModal attachment={openedFile} onClose={closeViewer} />
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The minimum keeps the remove button clear of the thumbnail's center.
  cell: { width: '31%', minWidth: 2 * (sizes.touchTarget + spacing.xs), maxWidth: sizes.cover },
  corner: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
