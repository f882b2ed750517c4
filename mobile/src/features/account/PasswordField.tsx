import { MIN_PASSWORD_LENGTH } from '@stopfolio/core/account/accountSchemas';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TextField, type TextFieldProps } from '../../components/TextField';

export interface PasswordFieldProps extends TextFieldProps {
  /** Lets a password manager suggest one, and states the minimum length. */
  isNew?: boolean;
}

export function PasswordField({ isNew, ...fieldProps }: PasswordFieldProps): ReactNode {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      help={isNew ? t('fields.passwordHelp', { limit: MIN_PASSWORD_LENGTH }) : undefined}
      trailing={
        <IconButton
          tone="plain"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
