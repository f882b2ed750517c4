import { COUNTRIES } from '../../../foundation/regions/regions';
import { foldText } from '../../printed/foldText';
import { sumWeights } from '../model/sumWeights';
import { readLabel } from '../text/readLabel';
import { getSpanTokens, getSymbol, matchMeanings, type Span, type Token } from '../text/Token';
import { endsSentence, isLinkWord, isNameWord } from './listPhrases';

export interface Address extends Span {
  /** How much it looks like a venue's address, whatever the venue: from about −5 to 5. */
  score: number;
}

const WEIGHTS = {
  street: 1,
  houseNumber: 0.5,
  locality: 1,
  label: 1.5,
  tripStop: 1,
  otherOwner: -4,
};
const MAX_TOKEN_COUNT = 40;
const MAX_EXTRA_LINE_COUNT = 4;
const OWNER_TOKEN_COUNT = 12;
const ASIAN_ADDRESS_PATTERN =
  /[都道府県市区區町村郡].{0,20}\d|[路街道巷].{0,6}\d+ ?[号號]|[로길] ?\d/;
/** Elsewhere these are a train, a title and a seat. */
const STREET_ABBREVIATIONS = ['ave', 'dr', 'pl', 'plaza', 'platz'];
const COUNTRY_NAMES = new Set(COUNTRIES.map(({ name }) => foldText(name)));

const isBoundary = matchMeanings(
  'newline tab : ? arrow address phone phoneNumber email date time timeSpan money',
);
const isNumber = matchMeanings('digits code flightCode');
const isBusiness = matchMeanings('lodging restaurant venue');
const isOtherOwner = matchMeanings('invoice company seller support honorific shipping');
const isSentenceWord = matchMeanings('prose copula possessive heading at');

/** Street addresses, each with the lines of its town and country. */
export function findAddresses(tokens: Token[]): Address[] {
  const addresses: Address[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const segment = readSegment(tokens, index);
    const address = readAddress(tokens, segment);
    if (address) {
      addresses.push(address);
    }
    index = Math.max(index, (address ?? segment).lastIndex);
  }
  return addresses;
}

/** The tokens from `firstIndex` up to a boundary or a word that no address has. */
function readSegment(tokens: Token[], firstIndex: number): Span {
  let index = firstIndex;
  while (
    index - firstIndex < MAX_TOKEN_COUNT &&
    !isBoundary(tokens[index]) &&
    !(
      isSentenceWord(tokens[index]) &&
      (tokens[index]?.letterCase === 'lower' ||
        (tokens[index]?.text.length ?? 0) > 3 ||
        getSymbol(tokens, index) === 'at')
    ) &&
    !(
      endsSentence(tokens, index) &&
      getSymbol(tokens, index - 1) !== 'street' &&
      !/digits|,/.test(getSymbol(tokens, index + 1))
    )
  ) {
    index++;
  }
  return { firstIndex, lastIndex: index - 1 };
}

function countKeywords(tokens: Token[]): number {
  return tokens.filter(
    token =>
      !token.place &&
      token.text.length > 3 &&
      (/^(?:night|room)$/.test(token.symbol) ||
        !(isNameWord(token) || isLinkWord(token) || isNumber(token))),
  ).length;
}

function readAddress(allTokens: Token[], segment: Span): Address | undefined {
  const segmentTokens = getSpanTokens(allTokens, segment);
  if (segmentTokens.length < 2) {
    return undefined;
  }
  const label = readLabel(allTokens, segment.firstIndex).slice(0, 2);
  const hasLabel = label.some(({ symbol }) => symbol === 'address');
  const firstIndex = segment.firstIndex + countNameTokens(segmentTokens, hasLabel);
  const firstLine = allTokens.slice(firstIndex, segment.lastIndex + 1);
  const houseNumber = firstLine.some(isNumber);
  const street =
    firstLine.some(({ symbol, letterCase, text }) =>
      symbol === 'street'
        ? houseNumber || letterCase !== 'lower'
        : houseNumber && STREET_ABBREVIATIONS.includes(text),
    ) || ASIAN_ADDRESS_PATTERN.test(firstLine.map(({ text }) => text).join(''));
  if (
    !(street || (houseNumber && !firstLine.some(isBusiness)) || hasLabel) ||
    countKeywords(firstLine) > Number(street || hasLabel) * (1 + firstLine.length / 10)
  ) {
    return undefined;
  }
  const span = { firstIndex, lastIndex: findLastIndex(allTokens, segment.lastIndex) };
  const tokens = getSpanTokens(allTokens, span);
  const rest = tokens.slice(
    street ? 2 : tokens.findIndex(({ symbol }) => /newline|tab|,/.test(symbol)) >>> 0,
  );
  const locality =
    rest.some(token => token.place) || (rest.some(isPostcode) && rest.some(isNameWord));
  if (
    [street, houseNumber, locality, hasLabel].filter(Boolean).length < 2 ||
    !firstLine.some(isNameWord)
  ) {
    return undefined;
  }
  const score = sumWeights(WEIGHTS, {
    street,
    houseNumber,
    locality,
    label: hasLabel,
    tripStop: tokens.some(token => token.place?.isStop),
    otherOwner: hasOtherOwner(allTokens, span),
  });
  return { ...span, score };
}

/** The length of the venue's name and its comma in "Hotel Sol, 5 Main Street". */
function countNameTokens(tokens: Token[], hasLabel: boolean): number {
  const streetIndex = tokens.findIndex(token => token.symbol === 'street' || isNumber(token));
  const head = tokens.slice(0, Math.max(0, streetIndex));
  const length =
    head
      .map(
        ({ symbol }, index) =>
          symbol === ',' || (symbol === '-' && head[index - 1]?.end !== head[index]?.start),
      )
      .lastIndexOf(true) + 1;
  return hasLabel && !head.some(isBusiness) ? 0 : length;
}

function isPostcode({ text }: Token): boolean {
  return /^(?:[a-z]{1,2}-?)?\d[\d-]{3,8}$|^\d[a-z]{2}$/.test(text);
}

/** Adds the following lines, or cells, that hold only a street, a postcode, a town or a country. */
function findLastIndex(tokens: Token[], streetEndIndex: number): number {
  let [lastIndex, lineEndIndex] = [streetEndIndex, streetEndIndex];
  for (let count = 0; count < MAX_EXTRA_LINE_COUNT; count++) {
    const segment = readSegment(tokens, lineEndIndex + 2);
    const line = getSpanTokens(tokens, segment);
    const isWholeLine = [lineEndIndex, segment.lastIndex].every(index =>
      /newline|tab/.test(getSymbol(tokens, index + 1)),
    );
    if (!isWholeLine || line.length === 0 || countKeywords(line) > 0 || line.some(isBusiness)) {
      break;
    }
    const text = line.map(token => token.text).join(' ');
    const isCountry = COUNTRY_NAMES.has(text.replace(/^the /, ''));
    const isLocality = line.some(
      token => token.place ?? (isPostcode(token) || token.symbol === 'street'),
    );
    if (isCountry || isLocality || ASIAN_ADDRESS_PATTERN.test(text)) {
      lastIndex = segment.lastIndex;
    } else if (lineEndIndex > lastIndex || line.length > 3) {
      break;
    }
    lineEndIndex = segment.lastIndex;
  }
  return lastIndex;
}

/** True when the nearest owner before the address is the guest or a company, not a venue. */
function hasOtherOwner(tokens: Token[], { firstIndex, lastIndex }: Span): boolean {
  const before = tokens.slice(Math.max(0, firstIndex - OWNER_TOKEN_COUNT), firstIndex).reverse();
  const lineIndex = tokens[firstIndex]?.lineIndex ?? 0;
  const isVenueWord = (token?: Token): boolean =>
    isBusiness(token) || /property|pickUp/.test(token?.symbol ?? '');
  const owner = before.find(
    (token, index) =>
      lineIndex - token.lineIndex <= 2 &&
      (isVenueWord(token) ||
        (isOtherOwner(token) && (lineIndex - token.lineIndex <= 1 || token.symbol === 'invoice')) ||
        (/^(?:name|person)$/.test(token.symbol) && !isVenueWord(before[index + 1]))),
  );
  const isInFooter = tokens
    .slice(lastIndex, lastIndex + 4)
    .some(({ text }) => text === 'copyright');
  return isInFooter || (owner !== undefined && !isVenueWord(owner));
}
