import * as z from 'zod';

/**
 * Who receives a record in a trip file: every recipient, those given the packing list, those given
 * the budget, those for whom the user selects that record, or nobody. A backup holds every record.
 */
export type RecordAudience =
  'allRecipients' | 'packingRecipients' | 'budgetRecipients' | 'selectedRecipients' | 'ownerOnly';

interface RecordTraits<Data> {
  audience: RecordAudience;
  /** Fields that hold the id, or a list of ids, of other records, with the type they refer to. */
  references: { [Field in keyof Data]?: string };
  /** Names the record in search results and in "Recently deleted". */
  getTitle(data: Data): string;
  /** A type without it does not appear in search. */
  listSearchTexts?(data: Data): string[];
  listMediaIds?(data: Data): string[];
}

export interface RecordDeclaration<
  Data = Record<string, unknown>,
  Input = unknown,
> extends RecordTraits<Data> {
  schema: z.ZodType<Data, Input>;
}

type DataOf<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>;
type InputOf<Shape extends z.ZodRawShape> = z.input<z.ZodObject<Shape>>;

/** The schema keeps fields that it does not know, so data from a newer release survives an edit. */
export function declareRecord<Shape extends z.ZodRawShape>(
  shape: Shape,
  traits: RecordTraits<DataOf<Shape>>,
): RecordDeclaration<DataOf<Shape>, InputOf<Shape>> {
  const schema: z.ZodType = z.looseObject(shape);
  return { ...traits, schema: schema as z.ZodType<DataOf<Shape>, InputOf<Shape>> };
}
