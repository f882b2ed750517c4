import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { hidePressShield, SHIELD_RADIUS, usePressShieldStore } from './pressShieldStore';

const INPUT_PROPS =
  Platform.OS === 'web' ? { onWheel: hidePressShield } : { onStartShouldSetResponder: () => true };

/** An invisible view that takes the second press of a double press. Mounted last in each window. */
export function PressShield(): ReactNode {
  const center = usePressShieldStore(state => state.center);
  return (
    center && (
      <View
        aria-hidden
        {...INPUT_PROPS}
        style={[styles.shield, { left: center.x - SHIELD_RADIUS, top: center.y - SHIELD_RADIUS }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: {
    // An absolute view that crossed the window's edge would make the page scrollable.
    position: Platform.OS === 'web' ? ('fixed' as 'absolute') : 'absolute',
    width: 2 * SHIELD_RADIUS,
    height: 2 * SHIELD_RADIUS,
    userSelect: 'none',
  },
});
