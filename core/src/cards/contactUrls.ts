import { normalizeTypedText } from '../foundation/text/normalizeTypedText';
import type { CardData } from './cardTimes';

/** Code points of the digit zero in Arabic, Persian, Devanagari and Thai. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0xe50];
const KEYPAD_DIGITS = '22233344455566677778889999';
const VANITY_NUMBER_PATTERN = /\b\d{3}-(?:\d*[A-Z][A-Z\d]*|\d+(?=-\d*[A-Z]))(?:-[A-Z\d]+)*\b/g;
const NUMBER_PATTERN =
  /(\+?\d(?:[\d ().\p{Pd}−]|\/(?=\s*\d))*\d)\)?(?:,? *(?:ext\.?|extension|x|#) *(\d+))?/giu;
/** A slash after this many digits separates two numbers; before that, it ends an area code. */
const MIN_SUBSCRIBER_DIGIT_COUNT = 7;

/**
 * The `tel:` URL for a number as people write it, or null when `text` holds none. No country code
 * is inferred: a home number saved during a trip abroad would be misdialled.
 */
export function buildPhoneUrl(text: string): string | null {
  const normalizedText = normalizeTypedText(text)
    .replace(/\p{Nd}/gu, convertDigit)
    .replace(VANITY_NUMBER_PATTERN, number => number.replace(/[A-Z]/g, convertKeypadLetter))
    .replace(/\+[ (]*/g, '+')
    .replace(/(\+\d+\)? *)\(0\)/g, '$1');
  const numbers = [...normalizedText.matchAll(NUMBER_PATTERN)].map(([, number = '', extension]) => {
    const digits = number
      .replace(/[^\d+/]/g, '')
      .split('/')
      .reduce((first, part) => (first.length < MIN_SUBSCRIBER_DIGIT_COUNT ? first + part : first));
    return extension ? `${digits},${extension}` : digits;
  });
  const number = numbers.find(({ length }) => length >= MIN_SUBSCRIBER_DIGIT_COUNT) ?? numbers[0];
  return number ? `tel:${number}` : null;
}

export function buildEmailUrl(text: string): string | null {
  const [, mailbox, domain] = /([^\s<>@:,;\p{Cs}]+)@([^\s<>@,;\p{Cs}]+)/u.exec(text) ?? [];
  return mailbox && domain
    ? `mailto:${encodeURIComponent(mailbox)}@${encodeURIComponent(domain)}`
    : null;
}

export function hasLocation(card: CardData): boolean {
  return Boolean(card.address || card.localAddress) || card.lat !== null;
}

/**
 * Opens the system's maps app on a phone and OpenStreetMap elsewhere. The target is the card's pin,
 * else its address, else where a journey departs. Null when the card has none of them.
 */
export function buildDirectionsUrl(card: CardData, platform: string): string | null {
  const coordinates = card.lat === null || card.lon === null ? '' : `${card.lat},${card.lon}`;
  const origin =
    card.type === 'flight' ? card.originCode && `${card.originCode} airport` : card.origin;
  const query = encodeURIComponent(
    (coordinates || card.address || card.localAddress || origin).replace(/[\s\p{Cs}]+/gu, ' '),
  );
  if (!query) {
    return null;
  }
  if (platform === 'ios') {
    return `maps://?daddr=${query}`;
  }
  return platform === 'android'
    ? `geo:0,0?q=${query}`
    : `https://www.openstreetmap.org/directions?to=${query}`;
}

function convertDigit(digit: string): string {
  const values = ZERO_CODE_POINTS.map(zero => digit.charCodeAt(0) - zero);
  return String(values.find(value => value >= 0 && value <= 9) ?? digit);
}

function convertKeypadLetter(letter: string): string {
  return KEYPAD_DIGITS.charAt(letter.charCodeAt(0) - 'A'.charCodeAt(0));
}
