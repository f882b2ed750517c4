import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/FieldFrame';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { radius, sizes, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface MaskedNumberProps {
  /** Null while it is masked. */
  revealedNumber: string | null;
  action?: ReactNode;
  onPress: () => void;
}

/** The same for every number, so that it does not give away the length. */
const MASK = '•••• ••••';

export function MaskedNumber({ revealedNumber, action, onPress }: MaskedNumberProps): ReactNode {
  const { t } = useTranslation(['documents', 'fields']);
  const { colors } = useTheme();
  return (
    <FieldFrame label={t('fields:document.number')}>
      <Row>
        <Touchable
          aria-label={revealedNumber ?? t('detail.showNumber')}
          style={[styles.number, { backgroundColor: colors.panelInset }]}
          onPress={onPress}>
          <AppText variant="code" style={styles.text}>
            {revealedNumber ?? MASK}
          </AppText>
          <Icon glyph={revealedNumber ? EyeOff : Eye} color="textSecondary" />
        </Touchable>
        {action}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  number: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    padding: spacing.md,
    borderRadius: radius.input,
  },
  text: { flex: 1 },
});
