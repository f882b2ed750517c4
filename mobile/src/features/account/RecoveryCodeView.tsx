import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { PillButton } from '../../components/PillButton';
import { useCopyText } from '../../hooks/useCopyText';
import { radius, spacing, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface RecoveryCodeViewProps {
  recoveryCode: string;
}

export function RecoveryCodeView({ recoveryCode }: RecoveryCodeViewProps): ReactNode {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const copyText = useCopyText();
  return (
    <>
      <AppText color="textSecondary">{t('recoveryCode.message')}</AppText>
      <Column align="center" gap="lg" style={[styles.box, { backgroundColor: colors.accentTint }]}>
        <AppText selectable variant="code" align="center" style={styles.code}>
          {recoveryCode}
        </AppText>
        <PillButton
          variant="outlined"
          icon={Copy}
          label={t('recoveryCode.copy')}
          onPress={() => copyText(recoveryCode)}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.panel, paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
  code: { fontSize: typography.heading.fontSize },
});
