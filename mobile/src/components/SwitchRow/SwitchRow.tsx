import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ListRow, type ListRowProps } from '../ListRow';

export interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'caption' | 'description'> {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checked,
            { backgroundColor: value ? colors.accentFill : colors.textSecondary },
          ]}>
          <View style={[styles.thumb, { backgroundColor: colors.panel }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: sizes.control, padding: spacing.xs, borderRadius: radius.pill },
  checked: { alignItems: 'flex-end' },
  thumb: { width: sizes.iconMedium, height: sizes.iconMedium, borderRadius: radius.pill },
});
