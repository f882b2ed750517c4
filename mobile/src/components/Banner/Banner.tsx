import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { NoticeProps } from '../Notice';
import { PillButton } from '../PillButton';
import { Row } from '../Row';

export type BannerProps = Required<NoticeProps>;

/** A short message with one action, which stays under a screen's header until it is resolved. */
export function Banner({ message, tone, icon, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row role="status" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon glyph={icon} color={foreground} />
      <AppText color={foreground} style={styles.message}>
        {message}
      </AppText>
      <PillButton variant="outlined" {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.panel,
  },
  message: { flex: 1 },
});
