/** What a word in an amount's label says. `classifyLabel` combines them into the amount's role. */
export type LabelConcept =
  | 'due'
  | 'total'
  | 'subtotal'
  | 'amount'
  | 'tax'
  | 'included'
  | 'excluded'
  | 'tip'
  | 'service'
  | 'discount'
  | 'rounding'
  | 'before'
  | 'after'
  | 'cash'
  | 'payment'
  | 'change'
  | 'count'
  | 'conversion'
  /** Marks a number that is not part of the bill: a reference, a loyalty balance, a suggestion. */
  | 'unrelated';
