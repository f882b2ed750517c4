import { NavigationContainerRefContext } from '@react-navigation/native';
import { EMERGENCY_INFO_ID } from '@stopfolio/core/records/emergencyInfoDeclaration';
import { loadEmergencyContext } from '@stopfolio/core/emergency/loadEmergencyContext';
import { hasEmergencyInfo } from '@stopfolio/core/emergency/saveEmergencyInfo';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Pencil from 'lucide-react-native/icons/pencil';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useToday } from '../../hooks/useCurrentTime';
import { useRecord, useStoreQuery } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';
import { ConflictNotice } from '../trash/ConflictNotice';
import { ContactSection } from './ContactSection';
import { EmergencyEditor } from './EmergencyEditor';
import { EmergencyNumbers } from './EmergencyNumbers';
import { TranslatedDetails } from './TranslatedDetails';

export interface EmergencyCardProps {
  onClose: () => void;
}

/** The trip of the topmost screen that has one. */
function useOpenTripId(): string | undefined {
  const routes = useContext(NavigationContainerRefContext)?.getRootState()?.routes ?? [];
  return routes
    .flatMap(({ params }) =>
      params && 'tripId' in params && params.tripId ? [String(params.tripId)] : [],
    )
    .at(-1);
}

export function EmergencyCard({ onClose }: EmergencyCardProps): ReactNode {
  const { t } = useTranslation('emergency');
  const [isEditing, setIsEditing] = useState(false);
  const openTripId = useOpenTripId();
  const info = useRecord('emergencyInfo', EMERGENCY_INFO_ID);
  const context = useStoreQuery({
    key: ['emergencyContext', openTripId, useToday(), useServices().adapters.clock.getTimeZone()],
    recordTypes: ['trip', 'stop', 'card'],
    keepsPreviousResult: true,
    read: store => loadEmergencyContext(store, openTripId),
  });
  const [pickedCountryCode, setPickedCountryCode] = useState<string>();
  const countryCode = pickedCountryCode ?? context?.countryCodes[0] ?? null;
  const openEditor = (): void => setIsEditing(true);

  return (
    <Screen
      title={t('title')}
      onClose={onClose}
      actions={<IconButton icon={Pencil} label={t('edit')} onPress={openEditor} />}>
      {info === undefined || !context ? (
        <LoadingState />
      ) : (
        <ScrollContent>
          <EmergencyNumbers
            countryCodes={context.countryCodes}
            countryCode={countryCode}
            onCountryChange={setPickedCountryCode}
          />
          <ConflictNotice recordId={EMERGENCY_INFO_ID} />
          {info && hasEmergencyInfo(info.data) ? (
            <TranslatedDetails info={info.data} countryCode={countryCode} />
          ) : (
            <EmptyState
              icon={BriefcaseMedical}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), onPress: openEditor }}
            />
          )}
          <ContactSection
            title={t('tripContacts')}
            contacts={context.contactCards.map(({ data }) => ({
              label: data.title,
              phone: data.phone,
              email: data.email,
            }))}
          />
        </ScrollContent>
      )}
      {isEditing && info !== undefined && (
        <EmergencyEditor info={info} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
}
