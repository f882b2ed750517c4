import { useIsFocused } from '@react-navigation/native';
import { BATCH_KEY_PREFIX, listBatches } from '@stopfolio/core/exchange/incomingBatches';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';

/** Leads back to files that had no destination yet when the app was closed. */
export function WaitingFilesBanner(): ReactNode {
  const { t } = useTranslation('media');
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const batch = useStoreQuery({
    key: ['incomingBatches'],
    localKeyPrefixes: [BATCH_KEY_PREFIX],
    read: listBatches,
  })?.[0];
  return (
    batch &&
    isFocused && (
      <Banner
        tone="accent"
        icon={FilePlus}
        message={t('incoming.waiting', { count: batch.attachments.length })}
        action={{
          label: t('incoming.resume'),
          onPress: () => navigation.navigate('FileDestination', { batchId: batch.batchId }),
        }}
      />
    )
  );
}
