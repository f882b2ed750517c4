import { splitSearchWords } from '../foundation/text/splitSearchWords';
import type { CardData } from './cardTimes';

type CardPin = Pick<CardData, 'lat' | 'lon' | 'isPinChosen'>;

const NO_PIN: CardPin = { lat: null, lon: null, isPinChosen: false };

/**
 * The pin of `source` after its address becomes `address`. One that the user placed always stays.
 * Any other stays while the address only gains words, and is otherwise looked up again.
 */
export function getPinAfterEdit(source: CardData | undefined, address: string): CardPin {
  if (!source) {
    return NO_PIN;
  }
  const { lat, lon, isPinChosen } = source;
  const words = splitSearchWords(address);
  const isSameAddress = splitSearchWords(source.address).every(word => words.includes(word));
  return isSameAddress || (isPinChosen && lat !== null) ? { lat, lon, isPinChosen } : NO_PIN;
}
