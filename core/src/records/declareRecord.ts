import * as z from 'zod';
import { collectDefaults, createDataParser } from './defaultValues';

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
  /**
   * Fields that are meaningful only together, so that a merge takes all of them from one side. Any
   * other field merges by itself. A released group never changes, nor does its name.
   */
  mergeGroups?: Record<string, (keyof Data & string)[]>;
  /** Lists that merge item by item, each with the function that identifies an item. */
  keyedLists?: {
    [Field in keyof Data]?: (item: Data[Field] extends (infer Item)[] ? Item : never) => string;
  };
  /** Each device creates the one record under the same id, so creating it counts as an edit. */
  isSingleton?: boolean;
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
  /** Has every field, as undefined if it has no default. A released one never changes, because stored JSON omits it. */
  defaults: Record<string, unknown>;
  /** Like `schema.safeParse(data).data`, for stored JSON. */
  parseData(data: unknown): Data | undefined;
}

type DataOf<Shape extends z.ZodRawShape> = z.output<z.ZodObject<Shape>>;
type InputOf<Shape extends z.ZodRawShape> = z.input<z.ZodObject<Shape>>;

/**
 * The schema keeps fields that it does not know, so data from a newer release survives an edit.
 * Every enum needs a `catch`, whose value is shown in place of a newer release's.
 */
export function declareRecord<Shape extends z.ZodRawShape>(
  shape: Shape,
  traits: RecordTraits<DataOf<Shape>>,
): RecordDeclaration<DataOf<Shape>, InputOf<Shape>> {
  const schema: z.ZodType = z.looseObject(shape);
  const defaults = collectDefaults(shape);
  return {
    ...traits,
    schema: schema as z.ZodType<DataOf<Shape>, InputOf<Shape>>,
    defaults,
    parseData: createDataParser<DataOf<Shape>>(shape, defaults),
  };
}
