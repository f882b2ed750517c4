import FileInput from 'lucide-react-native/icons/file-input';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';
import { queueBookingFiles } from './bookingFileStore';

/** The ways to bring in a file. On a phone, files come through other apps' share sheets. */
export function BookingSources(): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'files' });
  const { pickFiles, imageCapturer } = useServices().adapters;
  const chooseFiles = useAction(async () =>
    queueBookingFiles(await (pickFiles ?? imageCapturer.pickImages)({ allowsMultiple: true })),
  );
  return (
    <Panel>
      <PillButton
        variant="tinted"
        icon={pickFiles ? FileInput : Images}
        label={t(pickFiles ? 'choose' : 'chooseImages')}
        onPress={chooseFiles}
      />
      <AppText variant="help" align="center">
        {t(pickFiles ? 'dropHint' : 'shareHint')}
      </AppText>
    </Panel>
  );
}
