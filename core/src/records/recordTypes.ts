import type * as z from 'zod';
import {
  expenseDeclaration,
  fixedRateDeclaration,
  settlementPaymentDeclaration,
  travelerDeclaration,
} from './budgetDeclarations';
import { cardDeclaration } from './cardDeclaration';
import { documentDeclaration } from './documentDeclaration';
import { emergencyInfoDeclaration } from './emergencyInfoDeclaration';
import { photoDeclaration } from './photoDeclaration';
import { packingItemDeclaration } from './packingItemDeclaration';
import { conflictDeclaration } from './conflictDeclaration';
import { stopDeclaration } from './stopDeclaration';
import { tripDeclaration } from './tripDeclaration';
import type { RecordDeclaration } from './declareRecord';
import type { Stamps } from './stamps';

const DECLARATIONS = {
  trip: tripDeclaration,
  stop: stopDeclaration,
  card: cardDeclaration,
  document: documentDeclaration,
  expense: expenseDeclaration,
  traveler: travelerDeclaration,
  settlementPayment: settlementPaymentDeclaration,
  fixedRate: fixedRateDeclaration,
  packingItem: packingItemDeclaration,
  photo: photoDeclaration,
  emergencyInfo: emergencyInfoDeclaration,
  conflict: conflictDeclaration,
};

export type RecordType = keyof typeof DECLARATIONS;
export type RecordData<Type extends RecordType> = z.output<(typeof DECLARATIONS)[Type]['schema']>;
/** Like `RecordData`, but fields with a default may be omitted. */
export type RecordInput<Type extends RecordType> = z.input<(typeof DECLARATIONS)[Type]['schema']>;

export const RECORD_TYPES = Object.keys(DECLARATIONS) as RecordType[];

export interface RecordKey {
  type: string;
  id: string;
}

export interface RecordVersion {
  versionId: string;
  ancestors: string[];
}

/** A record as stored and synced. `type` and `data` may come from a newer release. */
export interface RecordEnvelope<
  Type extends string = string,
  Data = Record<string, unknown>,
> extends RecordVersion {
  type: Type;
  id: string;
  /** ISO instant of the user's last edit. */
  updatedAt: string;
  /** Counts background writes since that edit. */
  revision: number;
  deleted: boolean;
  data: Data;
  /** When each part of `data` was edited. Absent until the record's second version. */
  stamps?: Stamps;
  /** The server's change timestamp; null for a version that the server has not confirmed. */
  changedAt: number | null;
}

export type StoredRecord<Type extends RecordType> = RecordEnvelope<Type, RecordData<Type>>;
/** The union of all record types, discriminated by `type`. */
export type AnyRecord = { [Type in RecordType]: StoredRecord<Type> }[RecordType];

export type Trip = StoredRecord<'trip'>;
export type Stop = StoredRecord<'stop'>;
export type Card = StoredRecord<'card'>;
export type TravelDocument = StoredRecord<'document'>;
export type Expense = StoredRecord<'expense'>;
export type Traveler = StoredRecord<'traveler'>;
export type SettlementPayment = StoredRecord<'settlementPayment'>;
export type PackingItem = StoredRecord<'packingItem'>;
export type Photo = StoredRecord<'photo'>;
export type EmergencyInfo = StoredRecord<'emergencyInfo'>;
export type Conflict = StoredRecord<'conflict'>;

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(DECLARATIONS, type);
}

export function getDeclaration(type: RecordType): RecordDeclaration {
  return DECLARATIONS[type];
}
