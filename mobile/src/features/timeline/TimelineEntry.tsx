import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface TimelineEntryProps {
  marker: 'day' | 'free' | 'today' | 'stop';
  children: ReactNode;
}

/** A row beside the vertical axis. The marker is level with a first line of 44 points. */
export function TimelineEntry({ marker, children }: TimelineEntryProps): ReactNode {
  const { colors } = useTheme();
  const markerStyles = {
    day: { backgroundColor: colors.textSecondary },
    free: [
      styles.outlined,
      { backgroundColor: colors.background, borderColor: colors.textSecondary },
    ],
    today: [styles.today, { backgroundColor: colors.todayMarker, borderColor: colors.panel }],
    stop: [styles.stop, { backgroundColor: colors.textPrimary }],
  };
  return (
    <Row align="stretch" testID={`timeline-${marker}`}>
      <View style={styles.axis}>
        <View style={[styles.line, { backgroundColor: colors.borderStrong }]} />
        <View style={styles.markerBox}>
          <View testID={`marker-${marker}`} style={[styles.marker, markerStyles[marker]]}>
            {marker === 'stop' && <Icon glyph={MapPin} color="panel" size="iconSmall" />}
          </View>
        </View>
      </View>
      <View style={styles.content}>{children}</View>
    </Row>
  );
}

const AXIS_WIDTH = spacing.xl + spacing.xs;

const styles = StyleSheet.create({
  axis: { width: AXIS_WIDTH, alignItems: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: sizes.hairline },
  markerBox: { height: sizes.touchTarget, justifyContent: 'center' },
  marker: {
    width: spacing.md,
    height: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outlined: { borderWidth: sizes.hairline },
  today: { width: spacing.xl, height: spacing.xl, borderWidth: spacing.xs },
  stop: { width: AXIS_WIDTH, height: AXIS_WIDTH },
  content: { flex: 1, paddingBottom: spacing.sm },
});
