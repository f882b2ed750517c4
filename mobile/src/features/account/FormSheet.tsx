import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalSheet } from '../../components/ModalSheet';
import { Notice } from '../../components/Notice';
import { PillButton, type PillButtonProps } from '../../components/PillButton';
import { FormSubmitContext } from '../../components/TextField';
import type { EditorFormState } from '../../hooks/useEditorForm';
import { RecoveryCodeView } from './RecoveryCodeView';

export interface FormSheetProps {
  title: string;
  form: EditorFormState;
  submitButton: Pick<PillButtonProps, 'label' | 'variant'>;
  /** Once set, it replaces the form. */
  recoveryCode?: string;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  title,
  form,
  submitButton,
  recoveryCode,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  if (recoveryCode) {
    return (
      <ModalSheet
        title={t('recoveryCode.title')}
        onClose={onClose}
        footer={<PillButton label={t('recoveryCode.done')} onPress={onClose} />}>
        <RecoveryCodeView recoveryCode={recoveryCode} />
      </ModalSheet>
    );
  }
  // These forms are short enough that a field's own error is in view.
  const errorMessage =
    form.errorMessage === t('common:editor.checkFields') ? undefined : form.errorMessage;
  return (
    <ModalSheet
      title={title}
      // Closing during the request would lose the recovery code in its response.
      onClose={() => !form.isSaving && onClose()}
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
