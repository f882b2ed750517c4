import type { RecordType } from '@stopfolio/core/records/recordTypes';
import { i18n } from './i18n';

const CHOICE_TABLES: Record<string, string> = {
  'card.type': 'cards:types',
  'card.transportMode': 'cards:modes',
  'document.kind': 'documents:kinds',
  'expense.category': 'budget:categories',
  'expense.splitMethod': 'budget:split.methods',
};

/**
 * The label of a row of a field table; empty for a field of a newer release. A card's label can
 * depend on its type in `data`.
 */
export function getFieldLabel(type: RecordType, name: string, data: object = {}): string {
  const context = 'type' in data ? String(data.type) : undefined;
  return i18n.t(`fields:${type}.${name}`, { context, defaultValue: '' });
}

/** The label of a `choice` field's value. One without a table, such as a blood type, is its own. */
export function getChoiceLabel(type: RecordType, name: string, value: string): string {
  const table = CHOICE_TABLES[`${type}.${name}`];
  return table ? i18n.t(`${table}.${value}`, { defaultValue: value }) : value;
}
