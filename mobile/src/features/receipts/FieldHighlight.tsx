import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface FieldHighlightProps {
  isActive: boolean;
  children: ReactNode;
}

/** Always wraps the field, so that it keeps its focus when the highlight ends. */
export function FieldHighlight({ isActive, children }: FieldHighlightProps): ReactNode {
  const { t } = useTranslation('receipts');
  const { colors } = useTheme();
  return (
    <Column
      gap="xs"
      style={isActive && [styles.highlight, { backgroundColor: colors.warningTint }]}>
      {children}
      {isActive && (
        <Row gap="xs">
          <Icon glyph={TriangleAlert} color="warningText" size="iconSmall" />
          <AppText variant="help" color="warningText">
            {t('review.checkField')}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  highlight: { margin: -spacing.xs, padding: spacing.xs, borderRadius: radius.input },
});
