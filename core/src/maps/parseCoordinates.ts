import type { Coordinates } from '../foundation/coordinates';
import { normalizeTypedText } from '../foundation/text/normalizeTypedText';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`(-?)(${NUMBER}) ?(?:° ?(?:(${NUMBER}) ?' ?(?:(${NUMBER}) ?(?:"|''))?)?)? ?`;
const COORDINATES_PATTERN = new RegExp(`^\\(?${ANGLE}([NS]?)(?: ?[,;] ?| )${ANGLE}([EW]?)\\)?$`);
/** Without a fraction or a degree sign, two numbers are more likely part of an address. */
const PRECISION_PATTERN = /\.\d|°|\d,\d.*\d,\d/;

/** Reads a latitude and longitude as map apps copy them: `35.01, 135.77` or `35°00'41"N 135°46'05"E`. */
export function parseCoordinates(text: string): Coordinates | null {
  const cleanText = normalizeTypedText(text.replace(/º/g, '°'))
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
  const match = COORDINATES_PATTERN.exec(cleanText);
  if (!match || !PRECISION_PATTERN.test(cleanText)) {
    return null;
  }
  const lat = parseAngle(match.slice(1, 6));
  const lon = parseAngle(match.slice(6));
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

function parseAngle([sign, degrees, minutes, seconds, hemisphere]: (string | undefined)[]): number {
  const parseNumber = (digits = '0'): number => Number(digits.replace(',', '.'));
  const angle = parseNumber(degrees) + parseNumber(minutes) / 60 + parseNumber(seconds) / 3600;
  return sign || hemisphere === 'S' || hemisphere === 'W' ? -angle : angle;
}
