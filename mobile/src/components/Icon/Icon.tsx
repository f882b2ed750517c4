import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { sizes } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export type IconGlyph = LucideIcon;

export interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: 'iconSmall' | 'iconMedium' | 'icon';
}

export const Icon = memo(function Icon({
  glyph: Glyph,
  color = 'accent',
  size = 'iconMedium',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={sizes[size]} strokeWidth={sizes.iconStroke} />
    </View>
  );
});
