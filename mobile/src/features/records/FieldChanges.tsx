import { isJsonEqual } from '@stopfolio/core/foundation/isJsonEqual';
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
    if (!label) {
      return null;
    }
    const kind = findField(type, field)?.kind ?? 'text';
    const [oldValue, newValue] = [before[field], after[field]].map(value =>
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
