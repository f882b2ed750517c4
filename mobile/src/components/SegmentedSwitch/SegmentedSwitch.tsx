import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { motion, radius, shadows, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface SegmentedSwitchProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedSwitch<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedSwitchProps<Value>): ReactNode {
  const { colors } = useTheme();
  const selectedIndex = options.findIndex(option => option.value === value);
  const [animatedIndex] = useState(() => new Animated.Value(selectedIndex));
  const [segmentWidth, setSegmentWidth] = useState(0);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced =>
      Animated.timing(animatedIndex, {
        toValue: selectedIndex,
        duration: isMotionReduced ? 0 : motion.normalMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [animatedIndex, selectedIndex]);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={event => setSegmentWidth(event.nativeEvent.layout.width / options.length)}
      style={[styles.track, { backgroundColor: colors.panel }]}>
      <Animated.View
        style={[
          styles.selection,
          {
            width: segmentWidth,
            backgroundColor: colors.accentTint,
            borderColor: colors.panel,
            transform: [{ translateX: Animated.multiply(animatedIndex, segmentWidth) }],
          },
        ]}
      />
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}>
          <AppText
            variant={option.value === value ? 'label' : 'help'}
            color={option.value === value ? 'accentText' : 'textSecondary'}
            align="center">
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.pill, boxShadow: shadows.panel },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.pill,
    borderWidth: spacing.xs,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
});
