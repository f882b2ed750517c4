import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, type NoticeProps } from '../../components/Notice';
import { PasswordSheet, type PasswordSheetProps } from './PasswordSheet';
import { useAccountState } from './useAccount';
import { useRecoveryCodeSheet } from './useRecoveryCodeSheet';

/** What the user still has to do about the recovery code or the password, most urgent first. */
export function SecretNotices(): ReactNode {
  const { t } = useTranslation('account');
  const state = useAccountState();
  const [shownCode, setShownCode] = useState<string>();
  const [action, setAction] = useState<PasswordSheetProps['action']>();
  const recoveryCodeSheet = useRecoveryCodeSheet({
    recoveryCode: shownCode,
    onClose: () => setShownCode(undefined),
  });
  if (state.status !== 'signedIn') {
    return null;
  }
  const { isRecoveryCodeUncertain, unsavedRecoveryCode, isPasswordExposed } = state;
  const offerAction = (name: PasswordSheetProps['action']): NoticeProps['action'] => ({
    label: t(`${name}.submit`),
    onPress: () => setAction(name),
  });

  return (
    <>
      {isRecoveryCodeUncertain ? (
        <Notice
          tone="warning"
          message={t('recoveryCode.uncertain')}
          action={offerAction('replaceRecoveryCode')}
        />
      ) : unsavedRecoveryCode ? (
        <Notice
          tone="warning"
          message={t('recoveryCode.unsaved')}
          action={{
            label: t('recoveryCode.show'),
            onPress: () => setShownCode(unsavedRecoveryCode),
          }}
        />
      ) : (
        isPasswordExposed && (
          <Notice message={t('changePassword.suggestion')} action={offerAction('changePassword')} />
        )
      )}
      {recoveryCodeSheet}
      {action && <PasswordSheet action={action} onClose={() => setAction(undefined)} />}
    </>
  );
}
