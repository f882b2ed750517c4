import { foldText } from '../../printed/foldText';
import type { BookingFields, BookingKind, FieldValue } from '../Booking';
import { getRuleConfidence, sortByScore } from '../model/sumWeights';
import { getSpanText, isOverlapping, type TokenizedText } from '../text/Token';
import { findAddresses, type Address } from './findAddresses';
import { rankTitles, type Title } from './rankTitles';

const MIN_TITLE_SCORE = 1.2;
const MIN_CERTAIN_TITLE_SCORE = 4;
const MIN_ADDRESS_SCORE = 1.5;
const MIN_CERTAIN_ADDRESS_SCORE = 3;
const MIN_CERTAIN_MARGIN = 1;
const BELOW_TITLE_SCORE = 3;
const MAX_TITLE_LINE_DISTANCE = 3;
const LOCAL_LETTER = String.raw`\u0370-\u1dff\u3005-\ud7af`;
const LOCAL_LETTER_PATTERN = new RegExp(`[${LOCAL_LETTER}]`);
const LOCAL_PART_PATTERN = new RegExp(
  String.raw`[(\[]?(?:\d[\d-]{0,8} ?)?[${LOCAL_LETTER}](?:[^]*[${LOCAL_LETTER}])?[\d, -]*(?:f\b)?[)\]]?`,
  'i',
);

/** The name and the address of a hotel, a restaurant or an event, and a rental branch's address. */
export function findVenue(
  source: TokenizedText,
  kind: BookingKind,
  travelerNames: string[],
): BookingFields {
  const addresses = findAddresses(source.tokens);
  const travelerWords = new Set(foldText(travelerNames.join(' ')).split(/[ /,-]+/));
  const titles = kind === 'car' ? [] : rankTitles(source.tokens, kind, addresses, travelerWords);
  const best = titles.find(({ score }) => score >= MIN_TITLE_SCORE);
  const [title, localName] = splitScripts(best && readTitle(source, best, titles));
  const [address, localAddress] = splitScripts(selectAddress(source, addresses, best));
  return { title, localName, address, localAddress };
}

function readTitle(
  source: TokenizedText,
  { occurrences, score }: Title,
  titles: Title[],
): FieldValue {
  const name = getSpanText(source, occurrences[0]);
  const alternative = titles.find(
    other => !other.occurrences.some(phrase => occurrences.some(own => isOverlapping(own, phrase))),
  );
  // The name may be repeated in another script on the next line.
  const translation = titles
    .flatMap(other => other.occurrences)
    .find(
      phrase =>
        phrase.isWholeCell &&
        occurrences.some(
          own => phrase.firstIndex - own.lastIndex === 2 || own.firstIndex - phrase.lastIndex === 2,
        ) &&
        source.tokens[phrase.firstIndex - 1]?.symbol !== ':' &&
        LOCAL_LETTER_PATTERN.test(phrase.key) !== LOCAL_LETTER_PATTERN.test(name),
    );
  return {
    value: translation ? `${name} ${getSpanText(source, translation)}` : name,
    confidence: getRuleConfidence(
      score >= MIN_CERTAIN_TITLE_SCORE && score - (alternative?.score ?? 0) >= MIN_CERTAIN_MARGIN,
    ),
  };
}

function selectAddress(
  source: TokenizedText,
  addresses: Address[],
  title: Title | undefined,
): FieldValue | undefined {
  const getLineIndex = (index: number): number => source.tokens[index]?.lineIndex ?? 0;
  const isBelowTitle = ({ firstIndex }: Address): boolean =>
    (title?.occurrences ?? []).some(
      ({ lastIndex }) =>
        lastIndex < firstIndex &&
        getLineIndex(firstIndex) - getLineIndex(lastIndex) <= MAX_TITLE_LINE_DISTANCE,
    );
  const [best, ...others] = sortByScore(
    addresses.map(address => ({
      text: getSpanText(source, address),
      score: address.score + BELOW_TITLE_SCORE * Number(isBelowTitle(address)),
    })),
  ).filter(({ score }) => score >= MIN_ADDRESS_SCORE);
  if (!best) {
    return undefined;
  }
  const isLocal = LOCAL_LETTER_PATTERN.test(best.text);
  const translation = others.find(({ text }) => LOCAL_LETTER_PATTERN.test(text) !== isLocal);
  const alternative = others.find(
    other => other !== translation && other.text.slice(0, 10) !== best.text.slice(0, 10),
  );
  return {
    value: translation ? `${best.text}\n${translation.text}` : best.text,
    confidence: getRuleConfidence(
      best.score >= MIN_CERTAIN_ADDRESS_SCORE &&
        best.score - (alternative?.score ?? 0) >= MIN_CERTAIN_MARGIN,
    ),
  };
}

/** Of a value in two scripts, the Latin part and the local one. Each becomes one line. */
function splitScripts(field: FieldValue | undefined): FieldValue[] {
  if (!field) {
    return [];
  }
  const [localPart = ''] = LOCAL_PART_PATTERN.exec(field.value) ?? [];
  const latinPart = field.value.replace(localPart, '');
  const isBilingual = localPart && /[a-z]{3}[^]*[ ,][a-z]{3}|[a-z]{6}/i.test(latinPart);
  return (isBilingual ? [latinPart, localPart.replace(/^[([]|[)\]]$/g, '')] : [field.value]).map(
    text => ({
      confidence: field.confidence,
      value: text
        .replace(/(?: ?[,\n\t])+ ?(?<=[\n\t] ?)/g, ', ')
        .replace(/^[ ,./-]+|[ ,(/-]+$/g, ''),
    }),
  );
}
