import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { useAppNavigation } from '../../routes/useAppNavigation';

export function ImportTripButton(): ReactNode {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  return (
    <PillButton
      variant="text"
      icon={FileInput}
      label={t('import.open')}
      onPress={() => navigation.navigate('ImportTrip')}
    />
  );
}
