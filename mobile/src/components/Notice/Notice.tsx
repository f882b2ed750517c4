import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '../../theme/palettes';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon, type IconGlyph } from '../Icon';
import { PillButton } from '../PillButton';
import { Row } from '../Row';

export interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconGlyph;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isProblem = tone === 'danger' || tone === 'warning';
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon glyph={icon ?? (isProblem ? CircleAlert : Info)} color={foreground} />
      <Column fills gap="sm" align="flex-start">
        <AppText color={foreground}>{message}</AppText>
        {action && <PillButton variant="outlined" {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.thumbnail },
});
