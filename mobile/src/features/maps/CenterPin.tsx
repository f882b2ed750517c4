import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/tokens';
import { MAP_SIZES, STREET_MAP_COLORS } from './mapTokens';

/** The icon's tip is 22 units down its 24-unit square. */
const TIP_RATIO = 22 / 24;

/** A pin whose tip is the centre of its parent. */
export function CenterPin(): ReactNode {
  return (
    <View aria-hidden style={styles.pin}>
      <MapPin
        size={MAP_SIZES.pin}
        color={STREET_MAP_COLORS.panel}
        fill={STREET_MAP_COLORS.accentFill}
        strokeWidth={sizes.iconStroke}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -MAP_SIZES.pin / 2,
    marginTop: -MAP_SIZES.pin * TIP_RATIO,
    pointerEvents: 'none',
  },
});
