import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalSheet } from '../../components/ModalSheet';
import { PillButton } from '../../components/PillButton';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';
import { RecoveryCodeView, type RecoveryCodeViewProps } from './RecoveryCodeView';

export interface RecoveryCodeSheetOptions extends Partial<RecoveryCodeViewProps> {
  onClose: () => void;
}

/**
 * Null without a code. Only "I've saved it" closes the sheet; if the app is closed first, Settings
 * offers the code again. It is an element, so that it can take over a form's `ModalSheet`: iOS
 * presents no modal while another is closing.
 */
export function useRecoveryCodeSheet({
  recoveryCode,
  isUpgrade,
  onClose,
}: RecoveryCodeSheetOptions): ReactNode {
  const { t } = useTranslation('account');
  const { session } = useServices().account;
  const confirmSaved = useAction(() => {
    onClose();
    return session.updateSession({ unsavedRecoveryCode: undefined });
  });
  return recoveryCode ? (
    <ModalSheet
      title={t('recoveryCode.title')}
      footer={<PillButton label={t('recoveryCode.done')} onPress={confirmSaved} />}>
      <RecoveryCodeView recoveryCode={recoveryCode} isUpgrade={isUpgrade} />
    </ModalSheet>
  ) : null;
}
