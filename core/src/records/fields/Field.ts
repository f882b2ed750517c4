const TEXT_KINDS = ['text', 'name', 'code', 'phone', 'email'] as const;

/** Text that the user types and that is shown as typed. A `name` is not autocorrected. */
export type TextKind = (typeof TEXT_KINDS)[number];

/** Decides how a value is entered and shown. An `internal` field has no label and is never shown. */
export type FieldKind =
  | TextKind
  | 'choice'
  | 'boolean'
  | 'integer'
  | 'decimal'
  | 'currency'
  | 'country'
  | 'date'
  | 'dateTime'
  | 'timeZone'
  | 'reference'
  | 'attachment'
  | 'attachments'
  | 'contacts'
  | 'travelers'
  | 'splitParts'
  | 'items'
  | 'internal';

/** A plain field: the form, the view and the reports show every field of a section, in table order. */
export interface PlainField<Section extends string = string> {
  kind: TextKind;
  section: Section;
  isMultiline?: boolean;
  /** Adds a copy button to the view, whose label is the field's name followed by `Copy`. */
  isCopyable?: boolean;
}

/** A field without a section is entered and shown by a component of its own. */
export type Field<Section extends string = string> =
  PlainField<Section> | { kind: FieldKind; section?: undefined };

/** One row for every field of the record's schema. */
export type FieldTable<Data, Row = Field> = Record<keyof Data, Row>;

export function isTextKind(kind: FieldKind): kind is TextKind {
  return TEXT_KINDS.some(textKind => textKind === kind);
}
