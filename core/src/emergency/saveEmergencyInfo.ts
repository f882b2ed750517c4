import { getToday } from '../foundation/time/calendarDates';
import { ValidationError } from '../foundation/validation/ValidationError';
import type { EmergencyInfo, RecordData } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { EMERGENCY_INFO_ID } from '../records/emergencyInfoDeclaration';
import { createEmptyBase, type EditBase } from '../records/merge/editBase';

export type EmergencyForm = RecordData<'emergencyInfo'>;

export const BLOOD_TYPES = ['A+', 'A−', 'B+', 'B−', 'AB+', 'AB−', 'O+', 'O−'];

export function hasEmergencyInfo({ contacts, ...texts }: EmergencyForm): boolean {
  return contacts.length > 0 || Object.values(texts).some(Boolean);
}

/** Drops blank contacts. `base` is the version that the editor opened, if there was one. */
export async function saveEmergencyInfo(
  store: RecordStore,
  form: EmergencyForm,
  base: EditBase | null,
): Promise<EmergencyInfo> {
  const today = getToday(store.clock);
  if (form.birthDate && form.birthDate > today) {
    throw new ValidationError([
      {
        field: 'birthDate',
        code: 'birthDateInFuture',
        message: `birthDate (${form.birthDate}) must be on or before today (${today})`,
      },
    ]);
  }
  const contacts = form.contacts.filter(({ label, phone }) => `${label}${phone}`.trim() !== '');
  return store.runTransaction(transaction =>
    transaction.saveRecord(
      'emergencyInfo',
      { ...form, contacts },
      base ?? createEmptyBase(EMERGENCY_INFO_ID),
    ),
  );
}
