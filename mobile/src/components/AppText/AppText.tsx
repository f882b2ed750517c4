import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { typography, type TextVariant } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for captions and help, and to `textPrimary` otherwise. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor =
    variant === 'caption' || variant === 'help' ? 'textSecondary' : 'textPrimary';
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color ?? defaultColor] },
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, text: { flexShrink: 1, textAlign: 'left' } });
