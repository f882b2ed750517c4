import { isJsonEqual } from '@stopfolio/core/foundation/isJsonEqual';
import { DERIVED_CARD_FIELDS } from '@stopfolio/core/records/cardDeclaration';
import { findField } from '@stopfolio/core/records/fields/listFields';
import type { RecordType } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { getChoiceLabel, getFieldLabel } from '../../i18n/getFieldLabel';
import { useFieldFormatter } from './useFieldFormatter';

export interface FieldChangesProps {
  type: RecordType;
  before: Record<string, unknown>;
  after: Record<string, unknown>;
}

/** One line for each visible field that differs. */
export function FieldChanges({ type, before, after }: FieldChangesProps): ReactNode {
  const { t } = useTranslation('common', { keyPrefix: 'fieldChanges' });
  const formatValue = useFieldFormatter();
  return Object.keys(after).map(field => {
    const label = !isJsonEqual(before[field], after[field]) && getFieldLabel(type, field, after);
    // These follow from other fields unless they are chosen.
    const isDerived =
      type === 'card' &&
      (DERIVED_CARD_FIELDS.some(name => name === field && !after[field]) ||
        (field === 'dayDate' && after.startAt));
    if (!label || isDerived) {
      return null;
    }
    const kind = findField(type, field)?.kind ?? 'text';
    const [oldValue, newValue] = [
      omitSharedItems(before[field], after[field]),
      omitSharedItems(after[field], before[field]),
    ].map(value =>
      kind === 'choice' && value
        ? getChoiceLabel(type, field, String(value))
        : formatValue(kind, value),
    );
    const change =
      oldValue === newValue ? 'changed' : !oldValue ? 'added' : newValue ? 'replaced' : 'removed';
    return (
      <AppText key={field} variant="help" numberOfLines={3}>
        {t(change, { label, oldValue, newValue })}
      </AppText>
    );
  });
}

function omitSharedItems(value: unknown, otherValue: unknown): unknown {
  return Array.isArray(value) && Array.isArray(otherValue)
    ? value.filter(item => !otherValue.some(otherItem => isJsonEqual(item, otherItem)))
    : value;
}
