import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalSheet } from '../../components/ModalSheet';
import { Notice } from '../../components/Notice';
import { PillButton, type PillButtonProps } from '../../components/PillButton';
import { FormSubmitContext } from '../../components/TextField';
import type { EditorFormState } from '../../hooks/useEditorForm';
import { useRecoveryCodeSheet, type RecoveryCodeSheetOptions } from './useRecoveryCodeSheet';

/** Once `recoveryCode` is set, it replaces the form. */
export interface FormSheetProps extends RecoveryCodeSheetOptions {
  title: string;
  form: EditorFormState;
  submitButton: Pick<PillButtonProps, 'label' | 'variant'>;
  children: ReactNode;
}

export function FormSheet({
  title,
  form,
  submitButton,
  children,
  ...sheetOptions
}: FormSheetProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const recoveryCodeSheet = useRecoveryCodeSheet(sheetOptions);
  if (recoveryCodeSheet) {
    return recoveryCodeSheet;
  }
  // These forms are short enough that a field's own error is in view.
  const errorMessage =
    form.errorMessage === t('common:editor.checkFields') ? undefined : form.errorMessage;
  return (
    <ModalSheet
      title={title}
      // The request's result may be a recovery code to show.
      onClose={() => !form.isSaving && sheetOptions.onClose()}
      footer={
        <>
          {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
          <PillButton {...submitButton} isBusy={form.isSaving} onPress={form.submitForm} />
        </>
      }>
      <FormSubmitContext value={form.submitForm}>{children}</FormSubmitContext>
    </ModalSheet>
  );
}
