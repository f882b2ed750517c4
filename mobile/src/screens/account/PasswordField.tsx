import { MIN_PASSWORD_LENGTH } from '@stopfolio/core/account/accountSchemas';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { spacing } from '../../theme/tokens';

export interface PasswordFieldProps extends TextFieldProps {
  /** Lets a password manager suggest one, and states the minimum length. */
  isNew?: boolean;
}

export function PasswordField({ isNew, ...fieldProps }: PasswordFieldProps): ReactNode {
  const { t } = useTranslation('account');
  const { fontScale } = useWindowDimensions();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <View>
      <TextField
        secureTextEntry={!isVisible}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        help={isNew ? t('fields.passwordHelp', { limit: MIN_PASSWORD_LENGTH }) : undefined}
        style={styles.input}
        {...fieldProps}
      />
      <View style={[styles.toggle, { top: spacing.xl * fontScale }]}>
        <IconButton
          tone="plain"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: 2 * spacing.xl },
  toggle: { position: 'absolute', right: spacing.xxs },
});
