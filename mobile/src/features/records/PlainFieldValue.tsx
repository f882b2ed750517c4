import { buildEmailUrl, buildPhoneUrl } from '@stopfolio/core/cards/contactUrls';
import type { TextKind } from '@stopfolio/core/records/fields/Field';
import type { FilledField } from '@stopfolio/core/records/fields/listFields';
import type { RecordData, RecordType } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import { LabeledValue } from '../../components/LabeledValue';
import { getFieldLabel } from '../../i18n/getFieldLabel';
import type { TextVariant } from '../../theme/tokens';
import { useValueColor } from './UncertainFieldsContext';

interface Presentation {
  variant?: TextVariant;
  buildUrl?: (value: string) => string | null;
}

const PRESENTATIONS: Record<TextKind, Presentation> = {
  text: {},
  name: {},
  code: { variant: 'code' },
  phone: { variant: 'code', buildUrl: buildPhoneUrl },
  email: { buildUrl: buildEmailUrl },
};

export interface PlainFieldValueProps<Type extends RecordType> {
  type: Type;
  data: RecordData<Type>;
  field: FilledField<Type>;
  /** Replaces the variant of the field's kind. */
  variant?: TextVariant;
}

export function PlainFieldValue<Type extends RecordType>({
  type,
  data,
  field: { name, kind, value, isCopyable },
  variant = PRESENTATIONS[kind].variant,
}: PlainFieldValueProps<Type>): ReactNode {
  const getColor = useValueColor();
  return (
    <LabeledValue
      color={getColor(name)}
      variant={variant}
      label={getFieldLabel(type, name, data)}
      value={value}
      url={PRESENTATIONS[kind].buildUrl?.(value)}
      copyLabel={isCopyable ? getFieldLabel(type, `${name}Copy`, data) : undefined}
    />
  );
}
