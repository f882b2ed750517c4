import type { RecordData, RecordType } from '../recordTypes';
import type { Field, PlainField } from './Field';
import { FIELD_TABLES, type FieldSection, type PlainFieldName } from './fieldTables';

export interface NamedField<Type extends RecordType> extends PlainField {
  name: PlainFieldName<Type>;
}

export interface FilledField<Type extends RecordType> extends NamedField<Type> {
  value: string;
}

/** Undefined for a field that only a newer release declares. */
export function findField(type: RecordType, name: string): Field | undefined {
  return listFields(type).find(field => field.name === name);
}

/** Every row of a type's table, in order. */
export function listFields(type: RecordType): (Field & { name: string })[] {
  return Object.entries<Field>(FIELD_TABLES[type]).map(([name, field]) => ({ ...field, name }));
}

/** The plain fields in `sections`, or with none given in every section, in table order. */
export function listPlainFields<Type extends RecordType>(
  type: Type,
  ...sections: FieldSection<Type>[]
): NamedField<Type>[] {
  return listFields(type).filter(
    (field): field is NamedField<Type> =>
      field.section !== undefined &&
      (sections.length === 0 || sections.some(section => section === field.section)),
  );
}

/** Like `listPlainFields`, but only those that have a value in `data`. */
export function listFilledFields<Type extends RecordType>(
  type: Type,
  data: RecordData<Type>,
  ...sections: FieldSection<Type>[]
): FilledField<Type>[] {
  const values: Record<string, unknown> = data;
  return listPlainFields(type, ...sections)
    .map(field => ({ ...field, value: String(values[field.name]) }))
    .filter(({ value }) => value.trim() !== '');
}
