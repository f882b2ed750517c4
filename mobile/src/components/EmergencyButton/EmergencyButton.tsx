import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createLazyComponent } from '../../navigation/createLazyComponent';
import { FullScreenModal } from '../FullScreenModal';
import { IconButton } from '../IconButton';

const EmergencyCard = createLazyComponent(
  async () => (await import('../../screens/emergency/EmergencyCard')).EmergencyCard,
);
const IsInsideEmergencyCardContext = createContext(false);

/**
 * Presents the Emergency Card from where the button stands, not through navigation: iOS can present
 * a modal only from the topmost one, and nothing beneath is unmounted.
 */
export function EmergencyButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (useContext(IsInsideEmergencyCardContext)) {
    return null;
  }
  return (
    <IsInsideEmergencyCardContext value>
      <IconButton
        icon={HeartPulse}
        tone="danger"
        label={t('emergency')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FullScreenModal label={t('emergency')} onClose={() => setIsOpen(false)}>
          <EmergencyCard onClose={() => setIsOpen(false)} />
        </FullScreenModal>
      )}
    </IsInsideEmergencyCardContext>
  );
}
