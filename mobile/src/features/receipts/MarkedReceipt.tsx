import {
  getDistance,
  mapCorners,
  rotatePoint,
  type Point,
  type Quadrilateral,
  type Size,
} from '@stopfolio/core/foundation/geometry';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MediaImage } from '../media/MediaImage';
import { ImageMark } from './ImageMark';
import type { ReceiptMark } from './receiptMarks';

export interface MarkedReceiptProps {
  mediaId: string;
  imageSize: Size;
  /** The rectangle of the picture to show, in its pixels, from the corner that goes top left. */
  area: Quadrilateral;
  marks: ReceiptMark[];
  onPickAmount?: (amount: string) => void;
  /** A taller picture scrolls, and starts at its total. */
  maxHeight?: number;
}

export function MarkedReceipt({
  mediaId,
  imageSize,
  area: [origin, topRight, bottomRight],
  marks,
  onPickAmount,
  maxHeight,
}: MarkedReceiptProps): ReactNode {
  const { t } = useTranslation('receipts');
  const scrollView = useRef<ScrollView>(null);
  const [viewWidth, setViewWidth] = useState(0);
  const areaWidth = getDistance(origin, topRight);
  const scale = viewWidth / areaWidth;
  const angle = Math.atan2(topRight.y - origin.y, topRight.x - origin.x);
  const convertToArea = ({ x, y }: Point): Point =>
    rotatePoint({ x: x - origin.x, y: y - origin.y }, -angle);
  const uprightMarks = marks.map(mark => ({
    ...mark,
    corners: mapCorners(mark.corners, convertToArea),
  }));
  const imageCenter = convertToArea({ x: imageSize.width / 2, y: imageSize.height / 2 });

  function fitContent(contentWidth: number): void {
    const totalY = uprightMarks.find(mark => mark.field === 'total')?.corners[0].y;
    setViewWidth(contentWidth);
    if (maxHeight && totalY) {
      scrollView.current?.scrollTo({
        y: Math.max(0, (totalY * contentWidth) / areaWidth - maxHeight / 2),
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
      <View style={[styles.paper, { aspectRatio: areaWidth / getDistance(topRight, bottomRight) }]}>
        <MediaImage
          mediaId={mediaId}
          style={{
            position: 'absolute',
            left: (imageCenter.x - imageSize.width / 2) * scale,
            top: (imageCenter.y - imageSize.height / 2) * scale,
            width: imageSize.width * scale,
            height: imageSize.height * scale,
            transform: [{ rotate: `${-angle}rad` }],
          }}
        />
        {scale > 0 &&
          uprightMarks.map((mark, index) => (
            <ImageMark key={index} mark={mark} scale={scale} onPickAmount={onPickAmount} />
          ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ paper: { width: '100%', overflow: 'hidden' } });
