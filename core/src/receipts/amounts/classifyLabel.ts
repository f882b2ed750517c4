import { ASIAN_LABELS } from '../vocabulary/asianLabels';
import { EASTERN_EUROPEAN_LABELS } from '../vocabulary/easternEuropeanLabels';
import type { LabelConcept } from '../vocabulary/LabelConcept';
import { TermMatcher } from '../vocabulary/TermMatcher';
import { WESTERN_EUROPEAN_LABELS } from '../vocabulary/westernEuropeanLabels';

/** `net` is an amount before tax; `item` is any amount whose label has no known word. */
export type AmountRole =
  Exclude<LabelConcept, 'included' | 'excluded' | 'before' | 'after'> | 'net' | 'taxTotal' | 'item';

const LABEL_MATCHER = new TermMatcher(
  [WESTERN_EUROPEAN_LABELS, EASTERN_EUROPEAN_LABELS, ASIAN_LABELS].flatMap(tables =>
    Object.values(tables),
  ),
  { allowsEdits: true },
);

/** The first rule whose concepts are all in the label gives the role. */
const ROLE_RULES: [LabelConcept[], AmountRole][] = [
  [['conversion'], 'conversion'],
  [['change'], 'change'],
  [['unrelated', 'due'], 'due'],
  [['unrelated'], 'unrelated'],
  [['excluded'], 'net'],
  [['before', 'tax'], 'net'],
  [['before', 'total'], 'subtotal'],
  [['subtotal'], 'subtotal'],
  [['after', 'total'], 'due'],
  [['after', 'rounding'], 'due'],
  [['included', 'due'], 'due'],
  [['included', 'total'], 'total'],
  [['included', 'amount'], 'total'],
  [['tax', 'total'], 'taxTotal'],
  [['tax'], 'tax'],
  [['due'], 'due'],
  [['rounding'], 'rounding'],
  [['discount'], 'discount'],
  [['tip'], 'tip'],
  [['service'], 'service'],
  [['count'], 'count'],
  [['cash'], 'cash'],
  [['payment'], 'payment'],
  [['total'], 'total'],
  [['amount'], 'amount'],
];

export function classifyLabel(label: string): AmountRole {
  const concepts = LABEL_MATCHER.listMatches(label);
  const rule = ROLE_RULES.find(([required]) => required.every(name => concepts.includes(name)));
  return rule?.[1] ?? 'item';
}
