import { haveSameStem, type HostName } from './listHostNames';
import { CONTINUATION_PATTERN, countLetters, isGenericName, type NameLine } from './listNameLines';

const WEIGHTS = {
  chain: 3.5,
  branch: -2,
  legalForm: 3,
  trade: 1.5,
  greeting: 2,
  repeated: 1.3,
  spellsOutLogo: 2.2,
  inHostName: 1.5,
  aboveAddress: 0.7,
  perRelativeHeight: 1,
  perEarlierName: -0.9,
  belowCompany: -1.5,
  operator: -2.4,
  belowAddress: -2.5,
  address: -3,
  boilerplate: -5,
  generic: -2,
  short: -1.5,
  annotation: -2.5,
  sentence: -1.5,
  perDigitShare: -6,
  perMissingConfidence: -8,
};
const MAX_EARLIER_NAME_COUNT = 2;
const MAX_RELATIVE_HEIGHT = 1.8;
/** A logo's lettering has a low confidence even when it is read correctly. */
const MIN_LOGO_CONFIDENCE = 0.8;
const MIN_SHOP_NAME_CONFIDENCE = 0.9;
/** Three words in lower case, or five in mixed case: a slogan or a note. */
const SENTENCE_PATTERN = /^[a-z]+( [a-z]+){2,}$|^(?=.*[a-z]{3})(\S{2,} ){4}/;
const BRANCH_PATTERN = /[店점]$|分公司|门市|門市|สาขา|\b(branch|filiale|sucursal|cabang)\b/i;
/** A Malaysian shop is known by its registered name. Elsewhere, the name above it is the shop's. */
const TRADING_FORM_PATTERN = /sdn|bhd|berhad|s\/b|plt/i;

/** The most likely name first. `rowLetters` holds the folded letters of every row. */
export function rankNameLines(
  lines: NameLine[],
  rowLetters: string[],
  hostNames: HostName[],
): (NameLine & { score: number })[] {
  return lines
    .map((line, index) => {
      const isRepeated =
        countLetters(line.letters) > 4 &&
        rowLetters.some(
          (letters, rowIndex) => rowIndex !== line.row.index && letters.includes(line.letters),
        );
      const isInHostName = hostNames.some(({ letters }) => haveSameStem(line.letters, letters));
      const nextLine = lines.find(({ row }) => row.index > line.lastRow.index);
      const confidence = Math.max(line.confidence, isLogo(line) ? MIN_LOGO_CONFIDENCE : 0);
      const score =
        scoreWording(line) +
        scorePosition(line, lines.slice(0, index), nextLine) +
        WEIGHTS.repeated * Number(isRepeated) +
        WEIGHTS.inHostName * Number(isInHostName) +
        WEIGHTS.perRelativeHeight * Math.min(MAX_RELATIVE_HEIGHT, line.height) +
        WEIGHTS.perMissingConfidence * (1 - confidence);
      return { ...line, score };
    })
    .sort((first, second) => second.score - first.score);
}

/** About four letters' worth: an ideograph counts as two. */
function getStem(letters: string): string {
  return letters.slice(0, countLetters(letters.slice(0, 2)) > 2 ? 2 : 4);
}

function isLogo({ row, name }: NameLine): boolean {
  return row.index === 0 && /^(\d-?)?[A-Z][A-Z&' .-]{3,}$/.test(name);
}

function scoreWording({ name, concepts, followsGreeting, isChain }: NameLine): number {
  const hasLegalForm = concepts.includes('legalForm') && countLetters(name) > 6;
  // A number can begin a name, but several suggest a reference or an address.
  const digitCount = name.replace(/^\d{1,4}(?=[ -]?\p{L}{3})/u, '').replace(/\D/g, '').length;
  return (
    Math.max(
      WEIGHTS.chain * Number(isChain),
      WEIGHTS.legalForm * Number(hasLegalForm),
      WEIGHTS.trade * Number(concepts.includes('trade')),
    ) +
    WEIGHTS.greeting * Number(followsGreeting) +
    WEIGHTS.address *
      Number(concepts.includes('address')) *
      (hasLegalForm || (concepts.includes('trade') && !/\d/.test(name)) ? 0.4 : 1) +
    WEIGHTS.boilerplate * Number(concepts.includes('boilerplate')) * (hasLegalForm ? 0.4 : 1) +
    WEIGHTS.generic * Number(isGenericName(name)) +
    WEIGHTS.short * Number(countLetters(name) < 4) +
    WEIGHTS.annotation *
      Number(/^\(|[:!?]|\bno\.?$/i.test(name) || CONTINUATION_PATTERN.test(name)) +
    WEIGHTS.sentence * Number(!hasLegalForm && SENTENCE_PATTERN.test(name)) +
    (WEIGHTS.perDigitShare * digitCount) / name.length
  );
}

function scorePosition(line: NameLine, earlierLines: NameLine[], nextLine?: NameLine): number {
  const isAddress = ({ concepts, row }: NameLine): boolean =>
    concepts.includes('address') && /\d/.test(row.text);
  const earlierNames = earlierLines.filter(earlier => scoreWording(earlier) > -1);
  const previousLine = earlierLines.at(-1);
  const isTown =
    previousLine && isAddress(previousLine) && line.concepts.length === 0 && !line.followsGreeting;
  if (isTown || (earlierNames.length > 0 && earlierLines.some(isAddress))) {
    return WEIGHTS.perEarlierName * earlierNames.length + WEIGHTS.belowAddress;
  }
  const isOperator =
    line.concepts.includes('legalForm') &&
    !TRADING_FORM_PATTERN.test(line.name) &&
    (earlierNames.length <= MAX_EARLIER_NAME_COUNT ||
      earlierNames.some(({ letters }) => getStem(letters) === getStem(line.letters))) &&
    earlierNames.some(({ confidence }) => confidence >= MIN_SHOP_NAME_CONFIDENCE);
  const spellsOutLogo = earlierNames.some(
    ({ letters }) => letters.length > 3 && line.letters.includes(letters),
  );
  return (
    WEIGHTS.perEarlierName * Math.min(MAX_EARLIER_NAME_COUNT, earlierNames.length) +
    WEIGHTS.belowCompany *
      Number(earlierNames.some(({ concepts }) => concepts.includes('legalForm'))) +
    WEIGHTS.branch *
      Number(earlierNames.length > 0 && !spellsOutLogo && BRANCH_PATTERN.test(line.name)) +
    WEIGHTS.operator * Number(isOperator && !spellsOutLogo) +
    WEIGHTS.spellsOutLogo * Number(spellsOutLogo) +
    WEIGHTS.aboveAddress * Number(nextLine !== undefined && isAddress(nextLine))
  );
}
