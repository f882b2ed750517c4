import { ASIAN_LABELS } from '../vocabulary/asianLabels';
import { EASTERN_EUROPEAN_LABELS } from '../vocabulary/easternEuropeanLabels';
import type { LabelConcept } from '../vocabulary/LabelConcept';
import { createPassage, listTerms, TermMatcher } from '../vocabulary/TermMatcher';
import { WESTERN_EUROPEAN_LABELS } from '../vocabulary/westernEuropeanLabels';

/** `net` is an amount before tax; `item` is any amount whose label has no known word. */
export type AmountRole =
  Exclude<LabelConcept, 'included' | 'excluded' | 'before' | 'after'> | 'net' | 'taxTotal' | 'item';

export type LabelClassifier = (label: string) => AmountRole;

export const isTotalRole = (role: AmountRole): boolean => role === 'total' || role === 'due';

/** Lost spaces join a short term to one of these, as in `TOTALGST`. */
const JOINED_TERM_PATTERN = /total|summe|suma|(?:in|ex)cl(?:usive|uding)?/gi;
const MIN_UNAMBIGUOUS_LENGTH = 6;
const LANGUAGES = Object.entries({
  ...WESTERN_EUROPEAN_LABELS,
  ...EASTERN_EUROPEAN_LABELS,
  ...ASIAN_LABELS,
}).map(([name, table]) => {
  const exactTerms = listTerms([table]);
  return {
    name,
    detector: new TermMatcher(exactTerms),
    terms: listTerms([table], { allowsEdits: true }),
    unambiguousTerms: exactTerms.filter(
      ({ key, text }) =>
        key === 'tax' || text.length >= MIN_UNAMBIGUOUS_LENGTH || /[^a-z]/.test(text),
    ),
  };
});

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
  [['included', 'service'], 'service'],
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

const NATIVE_LABEL_MATCHER = new TermMatcher(
  LANGUAGES.flatMap(({ unambiguousTerms }) => unambiguousTerms),
);

/** How many known labels `text` has in letters other than ASCII. A wrong script's reading has few. */
export function countNativeLabels(text: string): number {
  const nativeWords = text.split(/\s/).filter(word => /[^!-~]/.test(word));
  return NATIVE_LABEL_MATCHER.listMatches(nativeWords.join(' ')).length;
}

/**
 * Short and misread terms count only in English and in the languages that `receiptText` uses.
 * Otherwise a chocolate bar would be German cash.
 */
export function createLabelClassifier(receiptText: string): LabelClassifier {
  const passage = createPassage(receiptText);
  const matcher = new TermMatcher(
    LANGUAGES.flatMap(({ name, detector, terms, unambiguousTerms }) => {
      const isUsed = name === 'en' || detector.matchPassage(passage).length > 1;
      return isUsed
        ? terms
        : [...unambiguousTerms, ...terms.filter(({ key }) => key === 'total' || key === 'due')];
    }),
  );
  return label => {
    const spellings = new Set([label, label.replace(JOINED_TERM_PATTERN, ' $& ')]);
    const concepts = [...spellings].flatMap(spelling => matcher.listMatches(spelling));
    const rule = ROLE_RULES.find(([required]) => required.every(name => concepts.includes(name)));
    return rule?.[1] ?? 'item';
  };
}
