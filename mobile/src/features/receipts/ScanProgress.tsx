import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Column } from '../../components/Column';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { useTheme } from '../../theme/useTheme';
import { useScanFraction } from './useScans';

export function ScanProgress(): ReactNode {
  const { t } = useTranslation('receipts');
  const { colors } = useTheme();
  const fraction = useScanFraction();
  return (
    <Row gap="sm">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Column fills>
        <ProgressBar label={t('status.reading')} fraction={fraction} />
      </Column>
    </Row>
  );
}
