import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconGlyph } from '../Icon';
import { Row } from '../Row';

export interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
}

export function StatusBadge({ label, tone = 'neutral', icon }: StatusBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon glyph={icon} color={foreground} size="iconSmall" />}
      <AppText variant="badge" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
