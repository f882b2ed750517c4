import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { fonts, radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export function MapAttribution({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  return text ? (
    <AppText
      variant="badge"
      color="textSecondary"
      style={[styles.attribution, { backgroundColor: colors.panel }]}>
      {text}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.input,
    overflow: 'hidden',
    fontFamily: fonts.regular,
  },
});
