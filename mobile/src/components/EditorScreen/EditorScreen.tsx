import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { EditorFormState } from '../../hooks/useEditorForm';
import { TrackInputContext } from '../../hooks/usePendingInput';
import { useDiscardQuestion } from '../Question';
import { spacing } from '../../theme/tokens';
import { InvalidFieldsContext } from '../FieldFrame';
import { LayerRegistration } from '../ModalLayer';
import { NavigationGuard } from '../NavigationGuard';
import { Notice } from '../Notice';
import { PillButton } from '../PillButton';
import { Screen, type ScreenProps } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { FormSubmitContext } from '../TextField';
import { useErrorScrolling } from './useErrorScrolling';
import { useFormWithPendingInput } from './useFormWithPendingInput';

export interface EditorScreenProps extends Omit<ScreenProps, 'footer'> {
  form: EditorFormState;
  saveLabel?: string;
}

/** A form with a fixed Save button, which asks before changes are dropped. In a modal, pass `onClose`. */
export function EditorScreen({
  form: editedForm,
  saveLabel,
  onClose,
  children,
  ...screenProps
}: EditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const { form, trackInput } = useFormWithPendingInput(editedForm);
  const { questionSheet, confirmLeaving } = useDiscardQuestion(form);
  const { scrollRef, contentRef, invalidFields } = useErrorScrolling(form.failedSaveCount);

  return (
    <Screen
      {...screenProps}
      onClose={onClose && (() => confirmLeaving(onClose))}
      footer={
        <>
          {form.errorMessage ? <Notice tone="danger" message={form.errorMessage} /> : null}
          <PillButton
            label={saveLabel ?? t('save')}
            isBusy={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }>
      {/* On a phone the return key only closes the keyboard. */}
      <FormSubmitContext value={Platform.OS === 'web' ? form.submitForm : undefined}>
        <ScrollContent ref={scrollRef}>
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {form.isDraftRestored && (
              <Notice
                tone="accent"
                message={t('editor.draftRestored')}
                action={{ label: t('editor.discardDraft'), onPress: form.discardChanges }}
              />
            )}
            <InvalidFieldsContext value={invalidFields}>
              <TrackInputContext value={trackInput}>{children}</TrackInputContext>
            </InvalidFieldsContext>
          </View>
        </ScrollContent>
      </FormSubmitContext>
      {onClose ? (
        <LayerRegistration onClose={() => confirmLeaving(onClose)} />
      ) : (
        <NavigationGuard isActive={form.isDirty} confirmLeaving={confirmLeaving} />
      )}
      {questionSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
