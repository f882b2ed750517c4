import { createContext, useContext, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreenModal } from '../FullScreenModal';
import { SosButton } from './SosButton';

/** The component that the button presents. Null hides the button, as inside that component. */
export const EmergencyCardContext = createContext<ComponentType<{ onClose: () => void }> | null>(
  null,
);

/**
 * Presents the Emergency Card from where the button stands, not through navigation: iOS can present
 * a modal only from the topmost one, and nothing beneath is unmounted.
 */
export function EmergencyButton(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const EmergencyCard = useContext(EmergencyCardContext);
  if (!EmergencyCard) {
    return null;
  }
  return (
    <EmergencyCardContext value={null}>
      <SosButton onPress={() => setIsOpen(true)} />
      {isOpen && (
        <FullScreenModal label={t('emergency')} onClose={() => setIsOpen(false)}>
          <EmergencyCard onClose={() => setIsOpen(false)} />
        </FullScreenModal>
      )}
    </EmergencyCardContext>
  );
}
