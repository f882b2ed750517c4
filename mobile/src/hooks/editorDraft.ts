import { isJsonEqual } from '@stopfolio/core/foundation/isJsonEqual';
import type { EditBase } from '@stopfolio/core/records/merge/editBase';

/** A version of the record, and the form's values for it. */
export interface OpenedVersion<Values> {
  openedValues: Values;
  base: EditBase | null;
}

export interface EditorDraft<Values> {
  values: Values;
  base: EditBase | null;
  /** Release 1.0.0 did not store them. */
  openedValues?: Values;
}

export function openVersion<Values>(
  openedValues: Values,
  record?: EditBase | null,
): OpenedVersion<Values> {
  if (!record) {
    return { openedValues, base: null };
  }
  const { id, versionId, updatedAt, data, stamps } = record;
  return { openedValues, base: { id, versionId, updatedAt, data, stamps } };
}

export function hasChanges({ values, openedValues }: EditorDraft<unknown>): boolean {
  return !isJsonEqual(values, openedValues);
}

/**
 * Moves the user's changes onto `latest`, so that the form shows what changed meanwhile. Where both
 * changed one field the draft keeps its own base, and saving it merges the two.
 */
export function rebaseDraft<Values extends object>(
  draft: EditorDraft<Values>,
  latest: OpenedVersion<Values>,
): EditorDraft<Values> {
  // A draft of an earlier release lacks the fields added since.
  const values = { ...latest.openedValues, ...draft.values };
  const { openedValues } = draft;
  if (!openedValues || !latest.base) {
    return { ...(draft.base?.versionId === latest.base?.versionId ? latest : draft), values };
  }
  const editedNames = (Object.keys(draft.values) as (keyof Values)[]).filter(
    name => !isJsonEqual(values[name], openedValues[name]),
  );
  if (editedNames.some(name => !isJsonEqual(latest.openedValues[name], openedValues[name]))) {
    return { ...draft, values };
  }
  const editedValues = Object.fromEntries(editedNames.map(name => [name, values[name]]));
  return { ...latest, values: { ...latest.openedValues, ...editedValues } };
}
