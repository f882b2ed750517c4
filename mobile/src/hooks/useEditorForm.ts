import type { EditBase } from '@stopfolio/core/storage/Transaction';
import { ValidationError } from '@stopfolio/core/foundation/validation/ValidationError';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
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

export function useEditorForm<Values extends FieldValues, Result>({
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
  const { watch, getValues, setValue, reset, formState } = useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const [fieldErrors, setFieldErrors] = useState<Record<string, string | undefined>>({});
  const [errorMessage, setErrorMessage] = useState<string>();
  const [failedSaveCount, setFailedSaveCount] = useState(0);
  const [isSaving, setIsSaving] = useState(false);
  const [isDraftRestored, setIsDraftRestored] = useState(false);
  const [openedBase] = useState(
    base ? { id: base.id, versionId: base.versionId, ancestors: base.ancestors } : null,
  );
  const edit = useRef({ base: openedBase, isEdited: false, isSaving: false }).current;
  const storageKey = draftKey && `draft:${draftKey}`;
  const { isDirty } = formState;

  useEffect(() => {
    if (storageKey) {
      void store.getLocalValue<Draft<Values>>(storageKey).then(draft => {
        if (draft && !edit.isEdited) {
          Object.assign(edit, { base: draft.base, isEdited: true });
          reset({ ...getValues(), ...draft.values }, { keepDefaultValues: true });
          setIsDraftRestored(true);
        }
      });
    }
  }, [store, storageKey, edit, reset, getValues]);

  async function writeDraft(draft: Draft<Values> | null): Promise<void> {
    edit.isEdited = draft !== null;
    if (storageKey) {
      // The form still holds the values, and Save reports a storage failure.
      await store.setLocalValue(storageKey, draft).catch(() => undefined);
    }
  }

  function setValues(patch: FieldValues): void {
    for (const [name, value] of Object.entries(patch)) {
      setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>, {
        shouldDirty: true,
      });
      setFieldErrors(errors => (errors[name] ? { ...errors, [name]: undefined } : errors));
    }
    setErrorMessage(undefined);
    const isUnchanged = JSON.stringify(getValues()) === JSON.stringify(formState.defaultValues);
    void writeDraft(isUnchanged ? null : { values: getValues(), base: edit.base });
  }

  function discardChanges(): void {
    edit.base = openedBase;
    reset();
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
      issues.length > 0 && issues.every(issue => issue.field in getValues())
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
      const result = await save(getValues(), edit.base);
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

  const values = watch();
  return {
    values,
    setValues,
    isDirty,
    isSaving,
    isDraftRestored,
    errorMessage,
    failedSaveCount,
    submitForm,
    discardChanges,
    hasUnsavedChanges: () => edit.isEdited,
    bindField: name => ({
      value: values[name],
      onChange: value => setValues({ [name]: value }),
      error: fieldErrors[name],
    }),
  };
}
