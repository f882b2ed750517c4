import { isJsonEqual } from '@stopfolio/core/foundation/isJsonEqual';
import type { EditBase } from '@stopfolio/core/records/merge/editBase';
import { ValidationError } from '@stopfolio/core/foundation/validation/ValidationError';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TranslationNamespace } from '../i18n/i18n';
import { useServices } from '../services/useServices';
import { hasChanges, openVersion, rebaseDraft, type EditorDraft } from './editorDraft';
import { useErrorMessages } from './useErrorMessages';

export interface EditorFormOptions<Values, Result> {
  /** Names the draft that survives the app being killed. Null stores none, as for passwords. */
  draftKey: string | null;
  /** Must be JSON. Read on mount, and again for each new version of `base`. */
  initialValues: Values;
  /** The record being edited. The fields that the user has not changed follow it. */
  base?: EditBase | null;
  errorNamespace?: TranslationNamespace;
  /**
   * `base` is the version that `values` started from. Throws `ValidationError` for field errors.
   * Resolves to null when the user cancels.
   */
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
  /** Unlike `values`, current after an `await`. */
  getValues: () => Values;
  setValues: (patch: Partial<Values>) => void;
  /** Props for a field component. */
  bindField: <Name extends keyof Values & string>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error: string | undefined };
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
  const [draft, setRenderedDraft] = useState<EditorDraft<Values>>(() => ({
    ...openVersion(initialValues, base),
    values: initialValues,
  }));
  const [fieldErrors, setFieldErrors] = useState<Record<string, string | undefined>>({});
  const [errorMessage, setErrorMessage] = useState<string>();
  const [failedSaveCount, setFailedSaveCount] = useState(0);
  const [isSaving, setIsSaving] = useState(false);
  const [isDraftRestored, setIsDraftRestored] = useState(false);
  // Handlers read this, since it is current before the next render.
  const edit = useRef({
    draft,
    latest: openVersion(initialValues, base),
    isEdited: false,
    isSaving: false,
  }).current;
  const storageKey = draftKey && `draft:${draftKey}`;

  useEffect(() => {
    if (storageKey) {
      void store.getLocalValue<EditorDraft<Values>>(storageKey).then(storedDraft => {
        if (storedDraft && !edit.isEdited) {
          Object.assign(edit, { draft: rebaseDraft(storedDraft, edit.latest), isEdited: true });
          setRenderedDraft(edit.draft);
          setIsDraftRestored(true);
        }
      });
    }
  }, [store, storageKey, edit]);

  useEffect(() => {
    const isNewVersion = base && base.versionId !== edit.latest.base?.versionId;
    if (isNewVersion && !edit.isSaving && !isJsonEqual(initialValues, edit.latest.openedValues)) {
      edit.latest = openVersion(initialValues, base);
      edit.draft = rebaseDraft(edit.draft, edit.latest);
      setRenderedDraft(edit.draft);
    }
  }, [base, initialValues, edit]);

  async function storeDraft(storedDraft: EditorDraft<Values> | null): Promise<void> {
    edit.isEdited = storedDraft !== null;
    if (storageKey) {
      // The form still holds the values, and Save reports a storage failure.
      await store.setLocalValue(storageKey, storedDraft).catch(() => undefined);
    }
  }

  function replaceDraft(nextDraft: EditorDraft<Values>): void {
    edit.draft = nextDraft;
    setRenderedDraft(nextDraft);
    void storeDraft(hasChanges(nextDraft) ? nextDraft : null);
  }

  function setValues(patch: Partial<Values>): void {
    replaceDraft({ ...edit.draft, values: { ...edit.draft.values, ...patch } });
    setFieldErrors(errors =>
      Object.fromEntries(Object.entries(errors).filter(([name]) => !(name in patch))),
    );
    setErrorMessage(undefined);
  }

  function discardChanges(): void {
    replaceDraft({ ...edit.latest, values: edit.latest.openedValues });
    setIsDraftRestored(false);
  }

  function showSaveError(error: unknown): void {
    const issues = error instanceof ValidationError ? error.issues : [];
    setFailedSaveCount(count => count + 1);
    setFieldErrors(
      Object.fromEntries([...issues].reverse().map(issue => [issue.field, describeIssue(issue)])),
    );
    setErrorMessage(
      issues.length > 0 && issues.every(issue => issue.field in edit.draft.values)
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
      const result = await save(edit.draft.values, edit.draft.base);
      if (result !== null) {
        await storeDraft(null);
        onSaved(result);
      }
    } catch (error) {
      showSaveError(error);
    } finally {
      edit.isSaving = false;
      setIsSaving(false);
    }
  }

  const { values } = draft;
  return {
    values,
    getValues: () => edit.draft.values,
    setValues,
    isDirty: hasChanges(draft),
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
