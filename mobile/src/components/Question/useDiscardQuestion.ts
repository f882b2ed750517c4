import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorFormState } from '../../hooks/useEditorForm';
import { useQuestion } from './useQuestion';

export interface DiscardQuestion {
  questionSheet: ReactNode;
  /** Calls `leaveEditor` at once, or after the user has agreed to drop unsaved changes. */
  confirmLeaving: (leaveEditor: () => void) => Promise<void>;
}

export function useDiscardQuestion(
  form: Pick<EditorFormState, 'hasUnsavedChanges' | 'discardChanges'>,
): DiscardQuestion {
  const { t } = useTranslation();
  const { questionSheet, askQuestion } = useQuestion();

  async function confirmLeaving(leaveEditor: () => void): Promise<void> {
    if (form.hasUnsavedChanges()) {
      const answer = await askQuestion({
        title: t('editor.discardTitle'),
        message: t('editor.discardMessage'),
        choices: [{ value: 'discard', label: t('editor.discard'), variant: 'danger' }],
        cancelLabel: t('editor.keepEditing'),
      });
      if (!answer) {
        return;
      }
      form.discardChanges();
    }
    leaveEditor();
  }

  return { questionSheet, confirmLeaving };
}
