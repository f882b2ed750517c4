import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TONES } from '../../theme/palettes';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconGlyph } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

const VARIANTS = {
  filled: TONES.filled,
  tinted: TONES.accent,
  outlined: TONES.raised,
  text: { foreground: 'accentText', background: 'transparent' },
  danger: TONES.danger,
} as const;

export interface PillButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
  isBusy?: boolean;
}

export function PillButton({
  label,
  variant = 'filled',
  icon,
  isBusy,
  disabled,
  style,
  ...touchableProps
}: PillButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const borderColor = colors[variant === 'outlined' ? 'borderStrong' : 'transparent'];
  return (
    <Touchable
      actionKey={label}
      {...touchableProps}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        variant === 'filled' && styles.filled,
        { backgroundColor: colors[background], borderColor },
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon glyph={icon} color={foreground} />
      )}
      <AppText
        variant={variant === 'filled' ? 'rowTitle' : 'label'}
        color={foreground}
        align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
  },
  filled: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
});
