import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { Tone } from '../../theme/palettes';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon, type IconGlyph } from '../Icon';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: ReactNode;
  /** Short facts, in the monospaced font. */
  caption?: ReactNode;
  /** A sentence, in the body font. */
  description?: ReactNode;
  icon?: IconGlyph;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Inside the press target. Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  /** A control of its own, beside the press target. */
  action?: ReactNode;
  onPress?: () => void;
  /** Shown under the caption. */
  children?: ReactNode;
}

export function ListRow({
  title,
  caption,
  description,
  icon,
  tone,
  leading,
  onPress,
  trailing = onPress && <Icon glyph={ChevronRight} color="textSecondary" />,
  action,
  children,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <Row>
      <Container {...accessibilityProps} {...(onPress && { onPress })} style={styles.row}>
        {leading ?? (icon && !hasLargeText && <IconTile icon={icon} tone={tone} />)}
        <Column fills gap="xxs">
          <AppText
            variant="rowTitle"
            color={tone === 'danger' ? 'dangerText' : undefined}
            numberOfLines={3}>
            {title}
          </AppText>
          {caption ? <AppText variant="caption">{caption}</AppText> : null}
          {description ? <AppText variant="help">{description}</AppText> : null}
          {children}
        </Column>
        {trailing}
      </Container>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
