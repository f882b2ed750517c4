import type { EditBase } from '@stopfolio/core/storage/Transaction';
import { ValidationError } from '@stopfolio/core/foundation/validation/ValidationError';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TranslationNamespace } from '../i18n/i18n';
import { useServices } from '../services/useServices';
import { useErrorMessages } from './useErrorMessages';

export interface EditorFormOptions<Values, Result> {
  /** Names the draft that survives the app being killed. Null stores none, as for passwords. */
  draftKey: string | null;
  /** Must be JSON. Read once, on mount. */
  initialValues: Values;
  /** The record being edited. Read once, on mount. */
  base?: EditBase | null;
  errorNamespace?: TranslationNamespace;
  /** Throws `ValidationError` for field errors. Resolves to null when the user cancels. */
  save: (values: Values, base: EditBase | null) => Promise<Result | null>;
  onSaved: (result: Result) => void;
}

export interface EditorFormState {
  isDirty: boolean;
  isSaving: boolean;
  isDraftRestored: boolean;
  errorMessage: string | undefined;
  failedSaveCount: number;
  /** Unlike `isDirty`, already false inside `onSaved`. */
  hasUnsavedChanges: () => boolean;
  submitForm: () => void;
  discardChanges: () => void;
}

export interface EditorForm<Values> extends EditorFormState {
  values: Values;
  setValues: (patch: Partial<Values>) => void;
  /** Props for a field component. */
  bindField: <Name extends keyof Values & string>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error: string | undefined };
}

interface Draft<Values> {
  values: Values;
  base: EditBase | null;
}

export function useEditorForm<Values extends object, Result>({
  draftKey,
  initialValues,
  base,
  errorNamespace,
  save,
  onSaved,
}: EditorFormOptions<Values, Result>): EditorForm<Values> {
  const { t } = useTranslation();
  const { store } = useServices();
  const { describeIssue, describeError } = useErrorMessages(errorNamespace);
  const [openedValues] = useState(initialValues);
  const [values, setRenderedValues] = useState(openedValues);
  const [fieldErrors, setFieldErrors] = useState<Record<string, string | undefined>>({});
  const [errorMessage, setErrorMessage] = useState<string>();
  const [failedSaveCount, setFailedSaveCount] = useState(0);
  const [isSaving, setIsSaving] = useState(false);
  const [isDraftRestored, setIsDraftRestored] = useState(false);
  const [openedBase] = useState(
    base ? { id: base.id, versionId: base.versionId, ancestors: base.ancestors } : null,
  );
  // Handlers read this, since it is current before the next render.
  const edit = useRef({
    values: openedValues,
    base: openedBase,
    isEdited: false,
    isSaving: false,
  }).current;
  const storageKey = draftKey && `draft:${draftKey}`;

  useEffect(() => {
    if (storageKey) {
      void store.getLocalValue<Draft<Values>>(storageKey).then(draft => {
        if (draft && !edit.isEdited) {
          Object.assign(edit, { base: draft.base, isEdited: true });
          edit.values = { ...edit.values, ...draft.values };
          setRenderedValues(edit.values);
          setIsDraftRestored(true);
        }
      });
    }
  }, [store, storageKey, edit]);

  async function writeDraft(draft: Draft<Values> | null): Promise<void> {
    edit.isEdited = draft !== null;
    if (storageKey) {
      // The form still holds the values, and Save reports a storage failure.
      await store.setLocalValue(storageKey, draft).catch(() => undefined);
    }
  }

  function hasChanges(currentValues: Values): boolean {
    return JSON.stringify(currentValues) !== JSON.stringify(openedValues);
  }

  function setValues(patch: Partial<Values>): void {
    edit.values = { ...edit.values, ...patch };
    setRenderedValues(edit.values);
    setFieldErrors(errors =>
      Object.fromEntries(Object.entries(errors).filter(([name]) => !(name in patch))),
    );
    setErrorMessage(undefined);
    void writeDraft(hasChanges(edit.values) ? { values: edit.values, base: edit.base } : null);
  }

  function discardChanges(): void {
    Object.assign(edit, { values: openedValues, base: openedBase });
    setRenderedValues(openedValues);
    setIsDraftRestored(false);
    void writeDraft(null);
  }

  function showSaveError(error: unknown): void {
    const issues = error instanceof ValidationError ? error.issues : [];
    setFailedSaveCount(count => count + 1);
    setFieldErrors(
      Object.fromEntries([...issues].reverse().map(issue => [issue.field, describeIssue(issue)])),
    );
    setErrorMessage(
      issues.length > 0 && issues.every(issue => issue.field in edit.values)
        ? t('editor.checkFields')
        : describeError(error),
    );
  }

  async function submitForm(): Promise<void> {
    if (edit.isSaving) {
      return;
    }
    edit.isSaving = true;
    setIsSaving(true);
    try {
      const result = await save(edit.values, edit.base);
      if (result !== null) {
        await writeDraft(null);
        onSaved(result);
      }
    } catch (error) {
      showSaveError(error);
    } finally {
      edit.isSaving = false;
      setIsSaving(false);
    }
  }

  return {
    values,
    setValues,
    isDirty: hasChanges(values),
    isSaving,
    isDraftRestored,
    errorMessage,
    failedSaveCount,
    submitForm,
    discardChanges,
    hasUnsavedChanges: () => edit.isEdited,
    bindField: name => ({
      value: values[name],
      onChange: value => setValues({ [name]: value } as Record<string, unknown> as Partial<Values>),
      error: fieldErrors[name],
    }),
  };
}
