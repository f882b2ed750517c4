import type { Coordinates } from '../foundation/coordinates';
import { normalizeTypedText } from '../foundation/text/normalizeTypedText';
import { parseCoordinates } from './parseCoordinates';

const LINK_PATTERN = /\b(?:[a-z]+:\/\/|geo:|www\.|maps\.|[a-z.]+\.[a-z]{2,3}\/)\S+/i;
const LAT = String.raw`(?<lat>-?\d+(?:\.\d+)?)`;
const LON = String.raw`(?<lon>-?\d+(?:\.\d+)?)`;
const LAT_LON = `${LAT}, ?${LON}(?![\\w.-]| \\w)`;
const LON_LAT = `${LON},${LAT}`;

/** Markers come before the centre of the view, which can be streets away from them. */
const POSITION_PATTERNS = [
  // Google: the last marker is the selected place.
  `^.*!3d${LAT}!4d${LON}`,
  // OpenStreetMap
  `^(?=.*[?&]mlat=${LAT}).*[?&]mlon=${LON}`,
  // Yandex and Mapy put the longitude first.
  `^[^?]*(?:yandex|mapy)\\..*[?&](?:pt|id|\\w+\\[point\\])=${LON_LAT}`,
  `^[^?]*yandex\\..*[?&]ll=${LON_LAT}`,
  // Google, Apple, Waze, OsmAnd and geo: links
  `[?&](?:q|query|coordinate|destination|daddr|pin|to)=(?:loc:|ll\\.)?${LAT_LON}`,
  // Bing
  `[?&]sp=point\\.${LAT}_${LON}`,
  // Google, HERE and Kakao
  `/(?:place/|search/|l/|link/(?:map|to)/(?:[^,/]*,)?)${LAT_LON}`,
  `[?&](?:ll|center|map)=${LAT_LON}`,
  `(?:/@|^geo:)${LAT_LON}`,
  `#(?:map=)?[\\d.]+/${LAT}/${LON}`,
  `[?&]cp=${LAT}~${LON}`,
  `^(?=.*[?&](?:lat|y)=${LAT}).*[?&](?:lng|lon|x)=${LON}`,
].map(pattern => new RegExp(pattern, 'i'));

/** A link is never sent to place search. */
export function containsLink(text: string): boolean {
  return LINK_PATTERN.test(normalizeTypedText(text));
}

/** The position in a link from a map app. Null for a short link, which holds none. */
export function parseMapLink(text: string): Coordinates | null {
  const link = (LINK_PATTERN.exec(normalizeTypedText(text))?.[0] ?? '')
    .replace(/[.,)>]+$/, '')
    .replaceAll('&amp;', '&')
    .replaceAll('+', ' ')
    .replace(/%C2%B0/gi, '°')
    .replace(/%[2-7][\da-f]/gi, decodeURIComponent);
  for (const pattern of POSITION_PATTERNS) {
    const groups = pattern.exec(link)?.groups;
    const [lat, lon] = [Number(groups?.lat), Number(groups?.lon)];
    // `geo:0,0` stands for no position.
    if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0)) {
      return { lat, lon };
    }
  }
  return parseCoordinates(/(?:\/place\/|[?&]q=)([^/&]*)/.exec(link)?.[1] ?? '');
}
