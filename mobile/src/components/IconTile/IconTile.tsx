import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/palettes';
import { radius, sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconGlyph } from '../Icon';

export interface IconTileProps {
  icon: IconGlyph;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'accent', isLarge }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        { backgroundColor: colors[TONES[tone].background] },
      ]}>
      <Icon glyph={icon} color={TONES[tone].foreground} size={isLarge ? 'icon' : 'iconMedium'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.panel },
});
