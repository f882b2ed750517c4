import { createContext, useContext, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { sizes, spacing, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { FieldFrame, useFieldBoxStyle, type FieldProps } from '../FieldFrame';

/** What Enter does in the single-line fields below the provider. */
export const FormSubmitContext = createContext<(() => void) | undefined>(undefined);

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  /** Monospaced, with no autocorrection: confirmation numbers, amounts. */
  isCode?: boolean;
  /** An icon button, drawn inside the box at its right edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  help,
  error,
  onChange,
  isCode,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle(Boolean(error), isFocused);
  const submitForm = useContext(FormSubmitContext);
  return (
    <FieldFrame label={label} help={help} error={error}>
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoComplete="off"
          autoCorrect={!isCode}
          placeholderTextColor={colors.textSecondary}
          onSubmitEditing={inputProps.multiline ? undefined : () => submitForm?.()}
          {...inputProps}
          onChangeText={onChange}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            boxStyle,
            isCode ? typography.code : typography.input,
            styles.input,
            {
              color: colors.textPrimary,
              outlineColor: boxStyle.borderColor,
              outlineWidth: isFocused ? sizes.hairline : 0,
            },
            inputProps.multiline && styles.multiline,
            Boolean(trailing) && styles.besideTrailing,
            style,
          ]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  trailing: { position: 'absolute', right: spacing.xs },
  besideTrailing: { paddingRight: sizes.control },
  input: { outlineStyle: 'solid' },
  multiline: {
    minHeight: sizes.multilineInput,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
