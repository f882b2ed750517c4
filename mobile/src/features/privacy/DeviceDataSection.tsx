import { confirmAccountExists } from '@stopfolio/core/account/accountActions';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/Section';
import { useQuestion } from '../../components/Question';
import { useServices } from '../../services/useServices';
import { EraseWarnings } from '../account/EraseWarnings';
import { useAccountClients, useAccountState } from '../account/useAccount';
import { ExportAllDataRow } from '../sharing/ExportAllDataRow';
import { EvictionNotice } from '../trips/EvictionNotice';

export function DeviceDataSection(): ReactNode {
  const { t } = useTranslation('privacy');
  const { eraseDevice } = useServices();
  const clients = useAccountClients();
  const { status } = useAccountState();
  const { questionSheet, askQuestion } = useQuestion();

  async function confirmErase(): Promise<void> {
    const isConfirmed = await confirmAccountExists(clients);
    if (
      await askQuestion({
        title: t('erase.question'),
        message: t(isConfirmed ? 'erase.message' : 'erase.unconfirmedMessage'),
        details: <EraseWarnings mayBeLastCopy={!isConfirmed} countsUnsynced={status !== 'guest'} />,
        choices: [{ value: 'erase', label: t('erase.confirm'), variant: 'danger' }],
      })
    ) {
      eraseDevice();
    }
  }

  return (
    <Section title={t('device.title')} note={t('device.note')}>
      <EvictionNotice />
      <Panel isList>
        <ExportAllDataRow />
        <ListRow
          icon={Eraser}
          tone="danger"
          title={t('erase.title')}
          description={t('erase.description')}
          onPress={confirmErase}
        />
      </Panel>
      {questionSheet}
    </Section>
  );
}
