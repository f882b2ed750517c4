import type { Attachment } from '@stopfolio/core/records/attachment';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MediaImage } from '../media/MediaImage';
import { ImageMark } from './ImageMark';
import type { ReceiptMark } from './receiptMarks';

export interface MarkedReceiptProps {
  image: Attachment;
  marks: ReceiptMark[];
  onPickAmount?: (amount: string) => void;
  /** A taller picture scrolls, and starts at its total. */
  maxHeight?: number;
}

export function MarkedReceipt({
  image,
  marks,
  onPickAmount,
  maxHeight,
}: MarkedReceiptProps): ReactNode {
  const { t } = useTranslation('receipts');
  const scrollView = useRef<ScrollView>(null);
  const [scale, setScale] = useState(0);
  const imageWidth = image.width ?? 1;

  function fitContent(contentWidth: number): void {
    const newScale = contentWidth / imageWidth;
    const totalY = marks.find(mark => mark.field === 'total')?.corners[0].y;
    setScale(newScale);
    if (maxHeight && totalY) {
      scrollView.current?.scrollTo({
        y: Math.max(0, totalY * newScale - maxHeight / 2),
        animated: false,
      });
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      role="group"
      aria-label={t('review.imageLabel')}
      tabIndex={0}
      style={{ maxHeight }}
      onContentSizeChange={fitContent}>
      <View style={[styles.paper, { aspectRatio: imageWidth / (image.height ?? 1) }]}>
        <MediaImage mediaId={image.mediaId} style={StyleSheet.absoluteFill} />
        {scale > 0 &&
          marks.map((mark, index) => (
            <ImageMark key={index} mark={mark} scale={scale} onPickAmount={onPickAmount} />
          ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ paper: { width: '100%', overflow: 'hidden' } });
