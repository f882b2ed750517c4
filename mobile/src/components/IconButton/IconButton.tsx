import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '../../theme/palettes';
import { radius, shadows, sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconGlyph } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

export interface IconButtonProps extends TouchableProps {
  icon: IconGlyph;
  label: string;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  tone = 'raised',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        tone === 'raised' && styles.raised,
        { backgroundColor: colors[TONES[tone].background] },
        style,
      ]}>
      <Icon glyph={icon} color={TONES[tone].foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { boxShadow: shadows.panel },
});
