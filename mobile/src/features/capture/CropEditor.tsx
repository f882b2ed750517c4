import { moveCorner, type CropSelection } from '@stopfolio/core/media/cropSelection';
import { getCorner, scaleSize, type Size } from '@stopfolio/core/foundation/geometry';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, shadows, sizes, spacing } from '../../theme/tokens';
import { captureColors, captureSizes } from './captureTokens';
import { CornerHandle } from './CornerHandle';
import { CropPreview } from './CropPreview';
import type { CropSource } from './useCropSource';

export interface CropEditorProps {
  source: CropSource;
  selection: CropSelection;
  areaSize: Size;
  onChange: (selection: CropSelection) => void;
}

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
const LOUPE_SCALE = 2.5;

export function CropEditor({ source, selection, areaSize, onChange }: CropEditorProps): ReactNode {
  const { t } = useTranslation('media');
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const { image, previewUri } = source;
  const rotatedSize =
    selection.quarterTurnCount % 2 === 0 ? image : { width: image.height, height: image.width };
  const size = scaleSize(
    rotatedSize,
    Math.min(
      (areaSize.width - sizes.touchTarget) / rotatedSize.width,
      (areaSize.height - sizes.touchTarget) / rotatedSize.height,
    ),
  );
  const draggedCorner = draggedIndex === null ? null : getCorner(selection.corners, draggedIndex);
  const magnifiedSize = scaleSize(size, LOUPE_SCALE);
  const loupeRadius = captureSizes.loupe / 2 - captureSizes.handleBorder;

  return (
    <View style={styles.area}>
      {/* The padding keeps whole handles inside their parent, where Android delivers touches. */}
      <View style={styles.frame}>
        <CropPreview uri={previewUri} selection={selection} size={size} />
        {CORNER_NAMES.map((name, index) => (
          <CornerHandle
            key={name}
            label={t(`crop.corners.${name}`)}
            corner={getCorner(selection.corners, index)}
            imageSize={size}
            onMove={target => onChange(moveCorner(selection, index, target))}
            onDragChange={isDragging => setDraggedIndex(isDragging ? index : null)}
          />
        ))}
      </View>
      {draggedCorner && (
        <View style={[styles.loupe, draggedCorner.x < 0.5 ? styles.right : styles.left]}>
          <View
            style={{
              left: loupeRadius - draggedCorner.x * magnifiedSize.width,
              top: loupeRadius - draggedCorner.y * magnifiedSize.height,
            }}>
            <CropPreview uri={previewUri} selection={selection} size={magnifiedSize} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  frame: { padding: sizes.touchTarget / 2 },
  loupe: {
    position: 'absolute',
    top: 0,
    width: captureSizes.loupe,
    height: captureSizes.loupe,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.pill,
    borderWidth: captureSizes.handleBorder,
    borderColor: captureColors.handle,
    backgroundColor: captureColors.viewfinder,
    boxShadow: shadows.sheet,
  },
  left: { left: spacing.screen },
  right: { right: spacing.screen },
});
