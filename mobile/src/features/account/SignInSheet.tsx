import {
  recoverAccount,
  registerAccount,
  signIn,
  type JoinResult,
} from '@stopfolio/core/account/joinAccount';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/PillButton';
import { SegmentedSwitch } from '../../components/SegmentedSwitch';
import { TextField } from '../../components/TextField';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useEditorForm } from '../../hooks/useEditorForm';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { FormSheet } from './FormSheet';
import { PasswordField } from './PasswordField';
import { useAccountClients, useAccountState } from './useAccount';
import { useJoinAccount } from './useJoinAccount';

const JOIN_ACTIONS = { register: registerAccount, signIn, recover: recoverAccount };
const TAB_MODES = ['register', 'signIn'] as const;

export interface SignInSheetProps {
  onClose: () => void;
}

export function SignInSheet({ onClose }: SignInSheetProps): ReactNode {
  const { t } = useTranslation('account');
  const clients = useAccountClients();
  const state = useAccountState();
  const email = state.status === 'guest' ? '' : state.email;
  const [mode, setMode] = useState<keyof typeof JOIN_ACTIONS>(email ? 'signIn' : 'register');
  const { joinAccount, finishJoining, questionSheet } = useJoinAccount();
  const [result, setResult] = useState<JoinResult>();
  const requiresInvitation = useCapabilities('sync')?.requiresInvitation;
  const form = useEditorForm({
    draftKey: null,
    errorNamespace: 'account',
    initialValues: { email, password: '', recoveryCode: '', newPassword: '', invitationCode: '' },
    save: values => joinAccount(options => JOIN_ACTIONS[mode](clients, { ...values, ...options })),
    onSaved(joinResult) {
      if (joinResult.recoveryCode) {
        return setResult(joinResult);
      }
      closeSheet();
      if (joinResult.upgradedBy === 'otherDevice') {
        showSnackbar({ text: t('recoveryCode.upgradedElsewhere') });
      }
    },
  });

  const invitationField = form.bindField('invitationCode');

  function closeSheet(): void {
    onClose();
    finishJoining();
  }

  function changeMode(nextMode: typeof mode): void {
    setMode(nextMode);
    // Clears the errors of the previous mode.
    form.setValues(form.values);
  }

  return (
    <FormSheet
      recoveryCode={result?.recoveryCode}
      isUpgrade={result?.upgradedBy === 'thisDevice'}
      title={t(`join.${mode}.title`)}
      form={form}
      onClose={closeSheet}
      submitButton={{ label: t(`join.${mode}.submit`) }}>
      {mode !== 'recover' && (
        <SegmentedSwitch
          label={t('join.modeLabel')}
          options={TAB_MODES.map(value => ({ value, label: t(`join.${value}.tab`) }))}
          value={mode}
          onChange={changeMode}
        />
      )}
      <AppText color="textSecondary">{t(`join.${mode}.message`)}</AppText>
      <TextField
        label={t('fields.email')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bindField('email')}
      />
      {mode === 'recover' ? (
        <>
          <TextField
            isCode
            label={t('fields.recoveryCode')}
            autoCapitalize="characters"
            {...form.bindField('recoveryCode')}
          />
          <PasswordField isNew label={t('fields.newPassword')} {...form.bindField('newPassword')} />
          <PillButton
            variant="text"
            label={t('join.backToSignIn')}
            onPress={() => changeMode('signIn')}
          />
        </>
      ) : (
        <PasswordField
          isNew={mode === 'register'}
          label={t('fields.password')}
          {...form.bindField('password')}
        />
      )}
      {mode === 'register' &&
      (requiresInvitation || invitationField.error || invitationField.value) ? (
        <TextField
          isCode
          label={t('fields.invitationCode')}
          autoCapitalize="none"
          {...invitationField}
        />
      ) : null}
      {mode === 'signIn' && (
        <PillButton
          variant="text"
          label={t('join.forgotPassword')}
          onPress={() => changeMode('recover')}
        />
      )}
      {questionSheet}
    </FormSheet>
  );
}
