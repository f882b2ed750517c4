import { addScan } from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/PillButton';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { useCaptureFlow } from '../capture/useCaptureFlow';
import { ImportProgress } from '../media/ImportProgress';
import { useIncomingFiles } from '../media/useIncomingFiles';

export interface CaptureButtonsProps {
  tripId: string;
  /** Opens the camera on mount, except on a computer, where pictures are usually files. */
  opensCamera: boolean;
  /** False when the screen has another main action. */
  isMainAction: boolean;
}

export function CaptureButtons({
  tripId,
  opensCamera,
  isMainAction,
}: CaptureButtonsProps): ReactNode {
  const { t } = useTranslation('receipts');
  const navigation = useAppNavigation();
  const { store, adapters } = useServices();
  const isComputer = useIsWide() && Platform.OS === 'web';
  const addedScanIds = useRef<string[]>([]);
  const { openCamera, openLibrary, addFiles, isImporting, overlay } = useCaptureFlow({
    subject: 'receipt',
    onPage: async image => addedScanIds.current.push((await addScan(store, tripId, image)).id),
    onFinish: reviewSingleScan,
    onManualEntry: () => navigation.replace('ExpenseEditor', { tripId }),
  });
  useIncomingFiles(addFiles);

  const [runOnMount] = useState(() => (opensCamera && !isComputer ? openCamera : null));
  useEffect(() => void runOnMount?.(), [runOnMount]);
  // A failure here recurs in the scan itself, which reports it.
  useEffect(
    () => void adapters.textRecognizer.preloadEngine?.().catch(() => undefined),
    [adapters],
  );

  function reviewSingleScan(): void {
    const [scanId, ...otherIds] = addedScanIds.current.splice(0);
    if (scanId && otherIds.length === 0 && navigation.isFocused()) {
      navigation.navigate('ReceiptReview', { tripId, scanId });
    }
  }

  return (
    <>
      <PillButton
        icon={Camera}
        variant={isMainAction && !isComputer ? 'filled' : 'tinted'}
        label={t('scanner.takePhoto')}
        onPress={openCamera}
      />
      <PillButton
        icon={Images}
        variant={isMainAction && isComputer ? 'filled' : 'tinted'}
        label={t('scanner.chooseImages')}
        onPress={openLibrary}
      />
      {isComputer && (
        <AppText variant="help" align="center">
          {t('scanner.dropHint')}
        </AppText>
      )}
      {isImporting && <ImportProgress />}
      {overlay}
    </>
  );
}
