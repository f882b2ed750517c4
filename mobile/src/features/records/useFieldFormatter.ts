import type { Attachment } from '@stopfolio/core/records/attachment';
import type { FieldKind } from '@stopfolio/core/records/fields/Field';
import type { RecordData } from '@stopfolio/core/records/recordTypes';
import { getTimePart } from '@stopfolio/core/foundation/time/localDateTimes';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { findCountry, getTimeZoneCity } from '@stopfolio/core/foundation/regions/regions';

/** Returns a function that gives a field's value as text: empty if a person cannot read it. */
export function useFieldFormatter(): (kind: FieldKind, value: unknown) => string {
  const { t } = useTranslation('common', { keyPrefix: 'fieldValues' });
  const { formatDate, formatTime } = useFormatters();

  function formatDateTime(value: string): string {
    return getTimePart(value) ? `${formatDate(value)} ${formatTime(value)}` : formatDate(value);
  }

  return (kind, value) => {
    if (value === null || value === undefined) {
      return '';
    }
    switch (kind) {
      case 'boolean':
        return t(value ? 'yes' : 'no');
      case 'date':
      case 'dateTime':
        return formatDateTime(value as string);
      case 'attachment':
      case 'attachments':
        return ([value].flat() as Attachment[]).map(({ name }) => name || t('file')).join(', ');
      case 'country':
        return findCountry(value as string)?.name ?? String(value);
      case 'timeZone':
        return getTimeZoneCity(value as string);
      case 'integer':
        return String(value);
      case 'contacts':
        return (value as RecordData<'emergencyInfo'>['contacts'])
          .flatMap(({ label, phone }) => [label, phone])
          .filter(Boolean)
          .join(', ');
      case 'travelers':
        return (value as RecordData<'card'>['travelers'])
          .map(({ name, seat }) => `${name} ${seat}`.trim())
          .join(', ');
      case 'splitParts':
        return (value as RecordData<'expense'>['splitParts']).map(part => part.value).join(' : ');
      case 'items':
        return (value as RecordData<'expense'>['items'])
          .map(({ name, amount }) => `${name} ${amount}`.trim())
          .join(', ');
      case 'reference':
      case 'internal':
        return '';
      default:
        return typeof value === 'string' ? value : '';
    }
  };
}
