import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface TileButtonProps extends TouchableProps {
  icon: IconGlyph;
  label: string;
}

/** An icon above a label. Tiles share a row equally, so three fit on the narrowest phone. */
export function TileButton({ icon, label, style, ...touchableProps }: TileButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.tile, { backgroundColor: colors.accentTint }, style]}>
      <Icon glyph={icon} color="accentText" />
      <AppText variant="label" color="accentText" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.thumbnail,
  },
});
