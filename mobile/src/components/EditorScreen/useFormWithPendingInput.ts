import { useEffect, useState } from 'react';
import type { EditorFormState } from '../../hooks/useEditorForm';
import { usePendingInput, type PendingInput } from '../../hooks/usePendingInput';

/** Counts input that has yet to reach `form` as an edit, and makes Save wait for it. */
export function useFormWithPendingInput(
  form: EditorFormState,
): Pick<PendingInput, 'trackInput'> & { form: EditorFormState } {
  const { hasPendingInput, trackInput } = usePendingInput();
  const [isSaveQueued, setIsSaveQueued] = useState(false);

  useEffect(() => {
    if (isSaveQueued && !hasPendingInput) {
      setIsSaveQueued(false);
      form.submitForm();
    }
  }, [isSaveQueued, hasPendingInput, form]);

  return {
    trackInput,
    form: {
      ...form,
      isDirty: form.isDirty || hasPendingInput,
      isSaving: form.isSaving || isSaveQueued,
      hasUnsavedChanges: () => form.hasUnsavedChanges() || hasPendingInput,
      submitForm: () => (hasPendingInput ? setIsSaveQueued(true) : form.submitForm()),
      discardChanges() {
        setIsSaveQueued(false);
        form.discardChanges();
      },
    },
  };
}
