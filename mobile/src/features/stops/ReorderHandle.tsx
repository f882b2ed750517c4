import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { getKeyHandlerProps } from '../../components/Touchable';
import { spacing } from '../../theme/tokens';

export interface ReorderHandleProps {
  name: string;
  index: number;
  rowCount: number;
  onMove: (targetIndex: number) => void;
  onDrag: (offset: number) => void;
  onDrop: (offset: number) => void;
}

/** Moves a row by dragging, by the arrow keys, or by a tap that opens a menu. */
export function ReorderHandle({
  name,
  index,
  rowCount,
  onMove,
  onDrag,
  onDrop,
}: ReorderHandleProps): ReactNode {
  const { t } = useTranslation('trips');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const wasDragged = useRef(false);
  const panGesture = usePanGesture({
    disableReanimated: true,
    minDistance: spacing.xs,
    onUpdate: event => {
      wasDragged.current = true;
      onDrag(event.translationY);
    },
    onDeactivate: event => {
      onDrop(event.translationY);
      // A browser sends a click right after the drag ends.
      setTimeout(() => (wasDragged.current = false), 0);
    },
  });
  const moves = [
    { key: 'ArrowUp', label: t('stops.moveUp'), icon: ArrowUp, targetIndex: index - 1 },
    { key: 'ArrowDown', label: t('stops.moveDown'), icon: ArrowDown, targetIndex: index + 1 },
  ]
    .filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < rowCount)
    .map(move => ({ ...move, onPress: () => onMove(move.targetIndex) }));
  const label = t('stops.reorder', { name });

  return (
    <>
      <GestureDetector gesture={panGesture}>
        <View
          collapsable={false}
          {...getKeyHandlerProps(Object.fromEntries(moves.map(move => [move.key, move.onPress])))}>
          <IconButton
            icon={GripVertical}
            tone="plain"
            label={label}
            onPress={() => setIsMenuOpen(!wasDragged.current)}
          />
        </View>
      </GestureDetector>
      {isMenuOpen && (
        <ActionSheet title={label} actions={moves} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
