import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PillButton } from '../../components/PillButton';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../services/useServices';

export interface CameraFallbackProps {
  status: 'denied' | 'unavailable';
  onLibrary: () => void;
  onManualEntry?: () => void;
}

export function CameraFallback({
  status,
  onLibrary,
  onManualEntry,
}: CameraFallbackProps): ReactNode {
  const { t } = useTranslation('media');
  const { openSystemSettings } = useServices().adapters;
  return (
    <ScrollContent>
      <EmptyState
        icon={CameraOff}
        title={t(`camera.${status}.title`)}
        message={t(`camera.${status}.message`)}
      />
      <PillButton icon={Images} label={t('camera.library')} onPress={onLibrary} />
      {onManualEntry && (
        <PillButton variant="outlined" label={t('camera.manualEntry')} onPress={onManualEntry} />
      )}
      {status === 'denied' && openSystemSettings && (
        <PillButton variant="text" label={t('camera.openSettings')} onPress={openSystemSettings} />
      )}
    </ScrollContent>
  );
}
