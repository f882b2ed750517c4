import type { RecordData, RecordType } from '../recordTypes';
import { CARD_FIELD_TABLE } from './cardFieldTable';
import type { FieldTable } from './Field';

export const FIELD_TABLES = {
  trip: {
    name: { kind: 'text' },
    startDate: { kind: 'date' },
    endDate: { kind: 'date' },
    homeCurrency: { kind: 'currency' },
    coverPhotoId: { kind: 'reference' },
    createdAt: { kind: 'internal' },
    spendingTarget: { kind: 'decimal' },
    targetCurrency: { kind: 'internal' },
    copiedAt: { kind: 'internal' },
    dismissedChecks: { kind: 'internal' },
  },
  stop: {
    tripId: { kind: 'internal' },
    order: { kind: 'internal' },
    name: { kind: 'text' },
    countryCode: { kind: 'country' },
    lat: { kind: 'internal' },
    lon: { kind: 'internal' },
    timeZone: { kind: 'timeZone' },
    arrive: { kind: 'date' },
    depart: { kind: 'date' },
  },
  card: CARD_FIELD_TABLE,
  document: {
    tripId: { kind: 'reference' },
    kind: { kind: 'choice' },
    title: { kind: 'text', section: 'heading' },
    pages: { kind: 'attachments' },
    holder: { kind: 'name' },
    number: { kind: 'code' },
    nationality: { kind: 'country' },
    birthDate: { kind: 'date' },
    expiresOn: { kind: 'date' },
    replaced: { kind: 'boolean' },
    reminderDaysBefore: { kind: 'integer' },
    recognizedText: { kind: 'text' },
  },
  expense: {
    tripId: { kind: 'internal' },
    amount: { kind: 'decimal' },
    currency: { kind: 'currency' },
    rateToHome: { kind: 'decimal' },
    homeCurrency: { kind: 'currency' },
    chargedHomeAmount: { kind: 'decimal' },
    payerId: { kind: 'reference' },
    splitAmong: { kind: 'reference' },
    splitMethod: { kind: 'choice' },
    splitParts: { kind: 'splitParts' },
    items: { kind: 'items' },
    cardId: { kind: 'internal' },
    category: { kind: 'choice' },
    date: { kind: 'date' },
    merchant: { kind: 'text' },
    tax: { kind: 'decimal' },
    tip: { kind: 'decimal' },
    notes: { kind: 'text', section: 'details', isMultiline: true },
    receiptDocId: { kind: 'reference' },
    attachments: { kind: 'attachments' },
    createdAt: { kind: 'internal' },
  },
  traveler: {
    tripId: { kind: 'internal' },
    name: { kind: 'name' },
    order: { kind: 'internal' },
    archived: { kind: 'boolean' },
  },
  settlementPayment: {
    tripId: { kind: 'internal' },
    payerId: { kind: 'reference' },
    payeeId: { kind: 'reference' },
    amount: { kind: 'decimal' },
    currency: { kind: 'currency' },
    date: { kind: 'date' },
  },
  fixedRate: {
    tripId: { kind: 'internal' },
    fromCurrency: { kind: 'currency' },
    toCurrency: { kind: 'currency' },
    rate: { kind: 'decimal' },
  },
  packingItem: {
    tripId: { kind: 'internal' },
    name: { kind: 'text', section: 'details' },
    category: { kind: 'text', section: 'details' },
    packed: { kind: 'boolean' },
    order: { kind: 'internal' },
  },
  photo: {
    tripId: { kind: 'internal' },
    image: { kind: 'attachment' },
  },
  emergencyInfo: {
    fullName: { kind: 'name', section: 'identity' },
    birthDate: { kind: 'date' },
    contacts: { kind: 'contacts' },
    bloodType: { kind: 'choice' },
    allergies: { kind: 'text', section: 'medical', isMultiline: true },
    medications: { kind: 'name', section: 'medical', isMultiline: true },
    insurer: { kind: 'text', section: 'insurance' },
    policyNumber: { kind: 'code', section: 'insurance', isCopyable: true },
    insurerPhone: { kind: 'phone', section: 'insurance' },
  },
  conflict: {
    type: { kind: 'internal' },
    id: { kind: 'internal' },
    updatedAt: { kind: 'internal' },
    versionId: { kind: 'internal' },
    data: { kind: 'internal' },
    stamps: { kind: 'internal' },
  },
} as const satisfies { [Type in RecordType]: FieldTable<RecordData<Type>> };

type Tables = typeof FIELD_TABLES;

/** The names of the fields of `Type` whose row matches `Row`. */
export type FieldName<Type extends RecordType, Row = unknown> = {
  [Name in keyof Tables[Type]]: Tables[Type][Name] extends Row ? Name : never;
}[keyof Tables[Type]] &
  string;

export type PlainFieldName<Type extends RecordType> = FieldName<Type, { section: string }>;

export type FieldSection<Type extends RecordType> = Extract<
  Tables[Type][keyof Tables[Type]],
  { section: string }
>['section'];

/** The labels that a translation must have. */
export type FieldLabels = {
  [Type in RecordType]: Record<LabelName<Type>, string> & Record<string, string>;
};

export type LabelName<Type extends RecordType> =
  | Exclude<FieldName<Type>, FieldName<Type, { kind: 'internal' }>>
  | `${FieldName<Type, { isCopyable: true }>}Copy`;
