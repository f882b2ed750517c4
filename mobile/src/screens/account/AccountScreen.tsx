import { confirmAccountExists } from '@stopfolio/core/account/accountActions';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAction } from '../../hooks/useAction';
import { useQuestion } from '../../components/Question';
import { useServices } from '../../services/useServices';
import { EraseWarnings } from '../../features/account/EraseWarnings';
import { PasswordSheet, type PasswordSheetProps } from '../../features/account/PasswordSheet';
import { SyncPanel } from '../../features/account/SyncPanel';
import { useAccountClients, useAccountState } from '../../features/account/useAccount';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { account, eraseDevice } = useServices();
  const { status } = useAccountState();
  const clients = useAccountClients();
  const { questionSheet, askQuestion } = useQuestion();
  const [action, setAction] = useState<PasswordSheetProps['action']>();

  const signOut = useAction(async () => {
    const isConfirmed = await confirmAccountExists(clients);
    const answer = await askQuestion({
      title: t('signOut.question'),
      message: t(isConfirmed ? 'signOut.message' : 'signOut.unconfirmedMessage'),
      details: <EraseWarnings mayBeLastCopy={!isConfirmed} />,
      choices: [
        { value: 'keep', label: t('signOut.keep') },
        { value: 'erase', label: t('signOut.erase'), variant: 'danger' },
      ],
    });
    if (answer === 'keep') {
      await account.session.signOut();
    } else if (answer === 'erase') {
      eraseDevice();
    }
  });

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <SyncPanel />
        {status === 'signedIn' && (
          <Panel isList>
            <ListRow
              icon={KeyRound}
              title={t('changePassword.title')}
              onPress={() => setAction('changePassword')}
            />
            <ListRow
              icon={LifeBuoy}
              title={t('replaceRecoveryCode.title')}
              onPress={() => setAction('replaceRecoveryCode')}
            />
          </Panel>
        )}
        {status !== 'guest' && (
          <Panel isList>
            <ListRow icon={LogOut} tone="neutral" title={t('signOut.title')} onPress={signOut} />
            {status === 'signedIn' && (
              <ListRow
                icon={Trash}
                tone="danger"
                title={t('deleteAccount.title')}
                onPress={() => setAction('deleteAccount')}
              />
            )}
          </Panel>
        )}
      </ScrollContent>
      {questionSheet}
      {action && <PasswordSheet action={action} onClose={() => setAction(undefined)} />}
    </Screen>
  );
}
