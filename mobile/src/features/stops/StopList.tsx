import type { Stop, Trip } from '@stopfolio/core/records/recordTypes';
import { listRedatedStops, moveStop, planStopMove } from '@stopfolio/core/trips/moveStop';
import { listOverlappingStops } from '@stopfolio/core/trips/stopOrder';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';
import { opacities, spacing } from '../../theme/tokens';
import { findDropIndex } from './findDropIndex';
import { ReorderHandle } from './ReorderHandle';
import { StopPanel } from './StopPanel';
import { useRouteQuestion } from './useRouteQuestion';

export interface StopListProps {
  trip: Trip;
  stops: Stop[];
}

export function StopList({ trip, stops }: StopListProps): ReactNode {
  const { store } = useServices();
  const heightsById = useRef(new Map<string, number>()).current;
  const [drag, setDrag] = useState<{ sourceIndex: number; offset: number } | null>(null);
  const listRowHeights = (): number[] => stops.map(stop => heightsById.get(stop.id) ?? 0);
  const { questionSheet, confirmRoute } = useRouteQuestion();
  const moveToIndex = useAction(async (stop: Stop, targetIndex: number) => {
    const redatedStops = listRedatedStops(planStopMove(stops, stop.id, targetIndex), stops);
    const isConfirmed = redatedStops.length === 0 || (await confirmRoute('newDates', redatedStops));
    if (isConfirmed && stops.indexOf(stop) !== targetIndex) {
      await moveStop(store, stop, targetIndex);
    }
  });

  /** The dragged row follows the pointer, and the rows that it has passed make room. */
  function getRowOffset(index: number): number {
    if (!drag || index === drag.sourceIndex) {
      return drag?.offset ?? 0;
    }
    const rowHeights = listRowHeights();
    const direction = Math.sign(index - drag.sourceIndex);
    const isPassed =
      (findDropIndex(rowHeights, drag.sourceIndex, drag.offset) - index) * direction >= 0;
    return isPassed ? -direction * (rowHeights[drag.sourceIndex] ?? 0) : 0;
  }

  return (
    <View>
      {stops.map((stop, index) => (
        <View
          key={stop.id}
          onLayout={event => heightsById.set(stop.id, event.nativeEvent.layout.height)}
          style={[
            styles.row,
            index === drag?.sourceIndex && styles.dragged,
            { transform: [{ translateY: getRowOffset(index) }] },
          ]}>
          <StopPanel
            trip={trip}
            stop={stop}
            stopNumber={index + 1}
            overlappingStops={listOverlappingStops(stop.data, stops).filter(
              other => other !== stop,
            )}
            handle={
              stops.length > 1 && (
                <ReorderHandle
                  name={stop.data.name}
                  index={index}
                  rowCount={stops.length}
                  onMove={targetIndex => moveToIndex(stop, targetIndex)}
                  onDrag={offset => setDrag({ sourceIndex: index, offset })}
                  onDrop={offset =>
                    moveToIndex(stop, findDropIndex(listRowHeights(), index, offset)).then(() =>
                      setDrag(null),
                    )
                  }
                />
              )
            }
          />
        </View>
      ))}
      {questionSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  dragged: { zIndex: 1, opacity: opacities.pressed },
});
