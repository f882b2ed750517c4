import type { TextKind } from '@stopfolio/core/records/fields/Field';
import type { FieldSection, PlainFieldName } from '@stopfolio/core/records/fields/fieldTables';
import { listPlainFields, type NamedField } from '@stopfolio/core/records/fields/listFields';
import type { RecordType } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import type { FieldProps } from '../../components/FieldFrame';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { getFieldLabel } from '../../i18n/getFieldLabel';

const INPUT_PROPS: Record<TextKind, Partial<TextFieldProps>> = {
  text: {},
  name: { autoCorrect: false, autoCapitalize: 'words' },
  code: { isCode: true, autoCapitalize: 'characters' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
};
const MULTILINE_PROPS = { multiline: true, autoCapitalize: 'sentences' } as const;

type TextBinding = Omit<FieldProps<string>, 'label'>;

export interface PlainFieldInputProps<Type extends RecordType> extends TextBinding {
  type: Type;
  field: NamedField<Type>;
  /** The form's values, where the label depends on them. */
  data?: object;
  autoFocus?: boolean;
}

export function PlainFieldInput<Type extends RecordType>({
  type,
  field,
  data,
  ...binding
}: PlainFieldInputProps<Type>): ReactNode {
  return (
    <TextField
      {...INPUT_PROPS[field.kind]}
      {...(field.isMultiline && MULTILINE_PROPS)}
      label={getFieldLabel(type, field.name, data)}
      {...binding}
    />
  );
}

export interface PlainFieldInputsProps<Type extends RecordType> {
  type: Type;
  section: FieldSection<Type>;
  bindField: (name: PlainFieldName<Type>) => TextBinding;
}

/** One input for each field in a section of the type's field table. */
export function PlainFieldInputs<Type extends RecordType>({
  type,
  section,
  bindField,
}: PlainFieldInputsProps<Type>): ReactNode {
  return listPlainFields(type, section).map(field => (
    <PlainFieldInput key={field.name} type={type} field={field} {...bindField(field.name)} />
  ));
}
