import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface ConfirmationTagProps {
  confirmation: string;
}

export function ConfirmationTag({ confirmation }: ConfirmationTagProps): ReactNode {
  const { colors } = useTheme();
  return confirmation ? (
    <AppText
      variant="code"
      numberOfLines={1}
      style={[styles.tag, { backgroundColor: colors.panelInset }]}>
      {confirmation}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    marginTop: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.input,
  },
});
