import type { RecordType } from '@stopfolio/core/records/recordTypes';
import { i18n } from './i18n';

/**
 * The label of a row of a field table; empty for a field of a newer release. A card's label can
 * depend on its type in `data`.
 */
export function getFieldLabel(type: RecordType, name: string, data: object = {}): string {
  const context = 'type' in data ? String(data.type) : undefined;
  return i18n.t(`fields:${type}.${name}`, { context, defaultValue: '' });
}
