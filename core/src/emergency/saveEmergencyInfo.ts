import type { EmergencyInfo, RecordData, RecordVersion } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { EMERGENCY_INFO_ID } from '../records/emergencyInfoDeclaration';

export type EmergencyForm = RecordData<'emergencyInfo'>;

export const BLOOD_TYPES = ['A+', 'A−', 'B+', 'B−', 'AB+', 'AB−', 'O+', 'O−'];

export function hasEmergencyInfo({ contacts, ...texts }: EmergencyForm): boolean {
  return contacts.length > 0 || Object.values(texts).some(Boolean);
}

/** Drops blank contacts. `base` is the version that the editor opened, if there was one. */
export function saveEmergencyInfo(
  store: RecordStore,
  form: EmergencyForm,
  base: RecordVersion | null,
): Promise<EmergencyInfo> {
  const contacts = form.contacts.filter(({ label, phone }) => `${label}${phone}`.trim() !== '');
  return store.runTransaction(transaction =>
    base
      ? transaction.saveRecord(
          'emergencyInfo',
          { ...form, contacts },
          { ...base, id: EMERGENCY_INFO_ID },
        )
      : transaction.createRecord('emergencyInfo', { ...form, contacts }, EMERGENCY_INFO_ID),
  );
}
