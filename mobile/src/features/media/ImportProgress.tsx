import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { useTheme } from '../../theme/useTheme';

export function ImportProgress(): ReactNode {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  return (
    <Row role="status">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="help">{t('field.adding')}</AppText>
    </Row>
  );
}
