import {
  changePassword,
  deleteAccount,
  replaceRecoveryCode,
} from '@stopfolio/core/account/accountActions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useEditorForm } from '../../hooks/useEditorForm';
import { FormSheet } from './FormSheet';
import { PasswordField } from './PasswordField';
import { useAccountClients } from './useAccount';

const PASSWORD_ACTIONS = { changePassword, replaceRecoveryCode, deleteAccount };

export interface PasswordSheetProps {
  action: keyof typeof PASSWORD_ACTIONS;
  onClose: () => void;
}

/** Runs an account action that needs the current password. */
export function PasswordSheet({ action, onClose }: PasswordSheetProps): ReactNode {
  const { t } = useTranslation('account');
  const clients = useAccountClients();
  const [recoveryCode, setRecoveryCode] = useState<string>();
  const form = useEditorForm<{ password: string; newPassword: string }, string | void>({
    draftKey: null,
    errorNamespace: 'account',
    initialValues: { password: '', newPassword: '' },
    save: values => PASSWORD_ACTIONS[action](clients, values),
    onSaved(result) {
      if (action === 'replaceRecoveryCode') {
        setRecoveryCode(String(result));
      } else {
        onClose();
        showSnackbar({ text: t(`${action}.done`) });
      }
    },
  });
  return (
    <FormSheet
      title={t(`${action}.title`)}
      form={form}
      submitButton={{
        label: t(`${action}.submit`),
        variant: action === 'deleteAccount' ? 'danger' : 'filled',
      }}
      recoveryCode={recoveryCode}
      onClose={onClose}>
      <AppText color="textSecondary">{t(`${action}.message`)}</AppText>
      <PasswordField label={t('fields.currentPassword')} {...form.bindField('password')} />
      {action === 'changePassword' && (
        <PasswordField isNew label={t('fields.newPassword')} {...form.bindField('newPassword')} />
      )}
    </FormSheet>
  );
}
