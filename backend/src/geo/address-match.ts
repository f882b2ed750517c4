import { calculateDistanceKm, type Coordinates } from '@stopfolio/core/foundation/coordinates';
import { distance } from 'fastest-levenshtein';
import { isStreetLevel, type PhotonFeature } from './photon-feature';
import { splitSearchWords } from '@stopfolio/core/foundation/text/splitSearchWords';

const MAX_BIAS_DISTANCE_KM = 150;
const MIN_APPROXIMATE_WORD_LENGTH = 5;
/** Scripts that are written without spaces. */
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Hangul}\p{sc=Thai}]/u;

/** Words that many unrelated streets and venues share, and that people abbreviate or omit. */
const GENERIC_WORDS = new Set(
  splitSearchWords(`street road avenue lane drive boulevard way place square court highway north south east
    west northwest northeast southwest southeast saint the of and hotel hostel restaurant rue quai
    chemin via viale piazza corso calle carrer avenida avinguda paseo passeig plaza rua praça largo
    travessa straße gasse platz weg ulica jalan thanon soi đường phố dori caddesi sokak улица
    проспект οδός de del della dei des di do dos da das du d l la le les el`),
);

/**
 * Whether `feature` is what `address` names. Photon matches loosely: for an unknown address it
 * returns the city, another street in that city, or the same street in another country.
 */
export function matchesAddress(
  feature: PhotonFeature,
  address: string,
  bias: Coordinates | null,
): boolean {
  const addressWords = splitSearchWords(address);
  const areaWords = splitSearchWords(
    [feature.district, feature.city, feature.state, feature.country].join(),
  );
  const isNamed = (words: string[]): boolean =>
    words.filter(word => containsWord(addressWords, word)).length > words.length / 2;
  const isTitleNamed = (title: string): boolean => {
    const words = splitSearchWords(title);
    const distinctiveWords = words.filter(
      word => !GENERIC_WORDS.has(word) && !areaWords.includes(word),
    );
    // "Via Roma" in Rome has no distinctive word, so it must appear whole.
    return distinctiveWords.length > 0
      ? isNamed(distinctiveWords)
      : words.length > 1 && addressWords.join('').includes(words.join(''));
  };
  const isCodeNamed = (code: string): boolean =>
    code !== '' && splitSearchWords(code).every(word => addressWords.includes(word));

  const isPostcodeNamed = isCodeNamed(feature.postcode);
  const isFeatureNamed =
    isTitleNamed(feature.name) ||
    isTitleNamed(feature.street) ||
    // Block addresses, as in Japan, have no street.
    (feature.street === '' && isPostcodeNamed && isCodeNamed(feature.housenumber));
  const isAreaPlausible =
    !bias ||
    calculateDistanceKm(bias, feature) <= MAX_BIAS_DISTANCE_KM ||
    isPostcodeNamed ||
    isNamed(splitSearchWords(feature.city));
  return isStreetLevel(feature) && isFeatureNamed && isAreaPlausible;
}

function containsWord(addressWords: string[], word: string): boolean {
  if (UNSPACED_SCRIPT_PATTERN.test(word)) {
    return addressWords.join('').includes(word);
  }
  return addressWords.some(
    addressWord =>
      addressWord === word ||
      (addressWord.length >= MIN_APPROXIMATE_WORD_LENGTH &&
        (word.startsWith(addressWord) || distance(addressWord, word) === 1)),
  );
}
