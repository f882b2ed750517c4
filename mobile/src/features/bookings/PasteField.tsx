import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FieldProps } from '../../components/FieldFrame';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { TextField } from '../../components/TextField';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useServices } from '../../services/useServices';
import { sizes } from '../../theme/tokens';

export function PasteField(fieldProps: Omit<FieldProps<string>, 'label'>): ReactNode {
  const { t } = useTranslation('bookings');
  const { clipboard } = useServices().adapters;

  async function pasteText(): Promise<void> {
    // A refused permission looks the same to the user as an empty clipboard.
    const text = await clipboard.readText().catch(() => '');
    if (text.trim()) {
      fieldProps.onChange(text);
    } else {
      showSnackbar({ text: t('clipboardEmpty') });
    }
  }

  return (
    <>
      <Panel>
        <TextField
          {...fieldProps}
          label={t('textLabel')}
          placeholder={t('textPlaceholder')}
          multiline
          autoCorrect={false}
          style={styles.input}
        />
        {fieldProps.value === '' && (
          <PillButton
            variant="tinted"
            icon={ClipboardPaste}
            label={t('pasteClipboard')}
            onPress={pasteText}
          />
        )}
      </Panel>
      <Notice tone="accent" icon={ShieldCheck} message={t('privacy')} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: sizes.multilineInput * 1.75 },
});
