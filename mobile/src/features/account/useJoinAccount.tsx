import { OtherOwnerError } from '@stopfolio/core/account/accountErrors';
import type { StoredSession } from '@stopfolio/core/account/AccountSession';
import type { JoinOptions } from '@stopfolio/core/account/joinAccount';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestion } from '../../components/Question';
import { useServices } from '../../services/useServices';
import { EraseWarnings } from './EraseWarnings';

export interface JoinAccount {
  /** Resolves to null when the device holds another account's records and the user cancels. */
  joinAccount: <Result>(
    sendRequest: (options: JoinOptions) => Promise<Result>,
  ) => Promise<Result | null>;
  /** Erases the device, if the user chose to. Called once any recovery code has been shown. */
  finishJoining: () => void;
  /** The caller renders this. */
  questionSheet: ReactNode;
}

/** Asks what becomes of another account's records before this device joins an account. */
export function useJoinAccount(): JoinAccount {
  const { t } = useTranslation('account');
  const { settings, eraseDevice } = useServices();
  const { questionSheet, askQuestion } = useQuestion();
  const deferredSession = useRef<StoredSession>(null);

  const joinAccount: JoinAccount['joinAccount'] = async sendRequest => {
    try {
      return await sendRequest({});
    } catch (error) {
      if (!(error instanceof OtherOwnerError)) {
        throw error;
      }
      const answer = await askQuestion({
        title: t('join.otherOwnerTitle'),
        message: t('join.otherOwner', { ownerEmail: error.ownerEmail }),
        details: <EraseWarnings mayBeLastCopy />,
        choices: [
          { value: 'erase', label: t('join.erase'), variant: 'danger' },
          { value: 'merge', label: t('join.merge'), variant: 'tinted' },
        ],
      });
      if (answer === 'erase') {
        return sendRequest({ deferSession: session => (deferredSession.current = session) });
      }
      return answer && sendRequest({ mergesLocalData: true });
    }
  };

  function finishJoining(): void {
    const session = deferredSession.current;
    if (session) {
      const { serverOrigin } = settings.getState();
      eraseDevice(async services => {
        await services.settings.updateSettings({ serverOrigin });
        await services.account.session.startSession({ ...session, unsavedRecoveryCode: undefined });
      });
    }
  }

  return { joinAccount, finishJoining, questionSheet };
}
