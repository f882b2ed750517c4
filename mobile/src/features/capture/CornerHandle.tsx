import type { Size, Point } from '@stopfolio/core/foundation/geometry';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, sizes } from '../../theme/tokens';
import { captureColors, captureSizes } from './captureTokens';

export interface CornerHandleProps {
  label: string;
  /** Like `target`, in fractions of `imageSize`. */
  corner: Point;
  imageSize: Size;
  onMove: (target: Point) => void;
  onDragChange: (isDragging: boolean) => void;
}

/** Each name is both a keyboard key and a screen reader's action. */
const MOVES = [
  { name: 'ArrowLeft', x: -0.01, y: 0 },
  { name: 'ArrowRight', x: 0.01, y: 0 },
  { name: 'ArrowUp', x: 0, y: -0.01 },
  { name: 'ArrowDown', x: 0, y: 0.01 },
] as const;

export function CornerHandle({
  label,
  corner,
  imageSize,
  onMove,
  onDragChange,
}: CornerHandleProps): ReactNode {
  const { t } = useTranslation('media');
  const pointerOffset = useRef({ x: 0, y: 0 });
  const left = corner.x * imageSize.width;
  const top = corner.y * imageSize.height;
  const percentages = { x: Math.round(corner.x * 100), y: Math.round(corner.y * 100) };

  function applyMove(moveName: string): void {
    const move = MOVES.find(({ name }) => name === moveName);
    if (move) {
      onMove({ x: corner.x + move.x, y: corner.y + move.y });
    }
  }
  // React Native's View types omit key events.
  const keyboardProps = {
    onKeyDown: (event: { nativeEvent: { key: string } }) => applyMove(event.nativeEvent.key),
  };

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={label}
      aria-valuenow={percentages.x}
      aria-valuetext={t('crop.cornerPosition', percentages)}
      accessibilityActions={MOVES.map(({ name }) => ({ name, label: t(`crop.moves.${name}`) }))}
      onAccessibilityAction={event => applyMove(event.nativeEvent.actionName)}
      {...keyboardProps}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        pointerOffset.current = { x: pageX - left, y: pageY - top };
        onDragChange(true);
      }}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) =>
        onMove({
          x: (pageX - pointerOffset.current.x) / imageSize.width,
          y: (pageY - pointerOffset.current.y) / imageSize.height,
        })
      }
      onResponderRelease={() => onDragChange(false)}
      onResponderTerminate={() => onDragChange(false)}
      style={[styles.target, { left, top }]}>
      <View style={styles.ring} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    cursor: 'pointer',
  },
  ring: {
    width: captureSizes.handle,
    height: captureSizes.handle,
    borderRadius: radius.pill,
    borderWidth: captureSizes.handleBorder,
    borderColor: captureColors.outline,
    backgroundColor: captureColors.handle,
  },
});
