import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';
import { SecretNotices } from './SecretNotices';
import { ServerAddressRow } from './ServerAddressRow';
import { SignInSheet } from './SignInSheet';
import { SyncNotices } from './SyncNotices';
import { SyncStatusRow } from './SyncStatusRow';
import { useAccountState } from './useAccount';

export interface SyncPanelProps {
  onOpenAccount?: () => void;
}

export function SyncPanel({ onOpenAccount }: SyncPanelProps): ReactNode {
  const { t } = useTranslation('account');
  const { account, adapters } = useServices();
  const state = useAccountState();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const openSignIn = (): void => setIsSigningIn(true);
  const syncNow = useAction(() => account.syncEngine.retryAll());
  return (
    <>
      <Panel>
        <View>
          {state.status === 'guest' ? (
            <ListRow
              icon={MonitorSmartphone}
              title={t('guest.title')}
              description={t('guest.description')}
            />
          ) : (
            <>
              <ListRow
                icon={UserRound}
                title={t('title')}
                description={state.email}
                onPress={onOpenAccount}
              />
              <SyncStatusRow />
            </>
          )}
          {adapters.device.canChangeServer && (
            <ServerAddressRow isEditable={state.status === 'guest'} />
          )}
        </View>
        {state.status === 'guest' && <PillButton label={t('guest.action')} onPress={openSignIn} />}
        {state.status === 'signInRequired' && (
          <>
            <Notice tone="warning" message={t('signInRequired')} />
            <PillButton label={t('join.signIn.submit')} onPress={openSignIn} />
          </>
        )}
        {state.status === 'signedIn' && (
          <>
            <SecretNotices />
            <SyncNotices />
            <PillButton variant="tinted" label={t('syncNow')} onPress={syncNow} />
          </>
        )}
      </Panel>
      {isSigningIn && <SignInSheet onClose={() => setIsSigningIn(false)} />}
    </>
  );
}
