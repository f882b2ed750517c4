import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/palettes';
import { radius, sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface PickerCell {
  value: string;
  text: string;
  /** Read by screen readers in place of `text`. */
  label?: string;
  isHighlighted?: boolean;
  isOutlined?: boolean;
}

export interface PickerGridProps {
  cells: PickerCell[];
  columnCount: number;
  /** Empty columns before the first cell. */
  leadingColumnCount?: number;
  value: string | null | undefined;
  onPick: (value: string) => void;
}

export function PickerGrid({
  cells,
  columnCount,
  leadingColumnCount = 0,
  value,
  onPick,
}: PickerGridProps): ReactNode {
  const { colors } = useTheme();
  // Slightly under 100, so that rounding never wraps the last column.
  const columnPercent = 99.9 / columnCount;
  return (
    <View style={styles.grid}>
      <View style={{ width: `${leadingColumnCount * columnPercent}%` }} />
      {cells.map(cell => {
        const tone =
          TONES[cell.value === value ? 'filled' : cell.isHighlighted ? 'accent' : 'raised'];
        return (
          <Touchable
            key={cell.value}
            testID={`cell-${cell.value}`}
            aria-label={cell.label}
            onPress={() => onPick(cell.value)}
            style={[
              styles.cell,
              {
                width: `${columnPercent}%`,
                backgroundColor: colors[tone.background],
                borderColor: cell.isOutlined ? colors.accent : colors.panel,
              },
            ]}>
            <AppText variant="label" color={tone.foreground} align="center">
              {cell.text}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: sizes.hairline,
  },
});
