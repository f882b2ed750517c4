import { getDistance } from '@stopfolio/core/foundation/geometry';
import type { TextCorners } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { PALETTES } from '../../theme/palettes';
import { sizes, spacing } from '../../theme/tokens';
import type { ReceiptMark } from './receiptMarks';

export interface ImageMarkProps {
  mark: ReceiptMark;
  /** Points per image pixel. */
  scale: number;
  onPickAmount?: (amount: string) => void;
}

/** Paper is light in every theme. */
const PAPER_COLORS = PALETTES.light;

export function ImageMark({ mark, scale, onPickAmount }: ImageMarkProps): ReactNode {
  const { t } = useTranslation('receipts');
  const { corners, field, isUnchecked, amount } = mark;
  const frame = getFrame(corners, scale);
  if (amount) {
    return (
      <View style={frame}>
        <Touchable
          aria-label={t('review.useAmount', { amount })}
          hitSlop={{ left: spacing.xl, right: spacing.xl }}
          style={styles.amount}
          onPress={() => onPickAmount?.(amount)}
        />
      </View>
    );
  }
  const color = PAPER_COLORS[isUnchecked ? 'warningText' : 'accentFill'];
  // Beside the mark the tag covers the gap between columns; at the left edge there is no room.
  const isTagBeside = corners[0].x * scale > sizes.minFieldWidth;
  return (
    <View aria-hidden style={[frame, styles.source, { borderColor: color }]}>
      {field && field !== 'currency' && (
        <View style={[styles.tagAnchor, isTagBeside ? styles.beside : styles.above]}>
          <AppText
            variant="badge"
            allowFontScaling={false}
            style={[styles.tag, { backgroundColor: color }]}>
            {t(`marks.${field}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}

function getFrame([topLeft, topRight, bottomRight]: TextCorners, scale: number): ViewStyle {
  const width = getDistance(topLeft, topRight) * scale + spacing.sm;
  const height = getDistance(topRight, bottomRight) * scale + spacing.xxs;
  return {
    position: 'absolute',
    left: ((topLeft.x + bottomRight.x) * scale - width) / 2,
    top: ((topLeft.y + bottomRight.y) * scale - height) / 2,
    width,
    height,
    transform: [{ rotate: `${Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x)}rad` }],
  };
}

const styles = StyleSheet.create({
  amount: {
    flex: 1,
    borderWidth: sizes.hairline,
    borderStyle: 'dashed',
    borderColor: PAPER_COLORS.accent,
    borderRadius: spacing.xs,
  },
  source: { borderWidth: spacing.xxs, borderRadius: spacing.xs, pointerEvents: 'none', zIndex: 1 },
  tagAnchor: { position: 'absolute', width: sizes.minFieldWidth },
  beside: {
    right: '100%',
    top: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xs,
  },
  above: { bottom: '100%', left: -spacing.xxs, alignItems: 'flex-start' },
  tag: {
    color: PAPER_COLORS.textOnAccent,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    overflow: 'hidden',
  },
});
