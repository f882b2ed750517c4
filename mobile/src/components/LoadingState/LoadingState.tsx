import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Column } from '../Column';

/** Local reads usually finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 300;

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [showsSpinner, setShowsSpinner] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShowsSpinner(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Column fills justify="center">
      {showsSpinner && <ActivityIndicator aria-label={t('loading')} color={colors.accent} />}
    </Column>
  );
}
