import {
  AIRLINE_NAMES,
  PLACE_LIKE_AIRLINE_NAMES,
  WORD_LIKE_AIRLINE_NAMES,
} from '../vocabulary/airlines';
import { getSymbol, joinSymbols, matchMeanings, type Token } from './Token';

interface AirlineMention {
  designator: string;
  lastIndex: number;
}

const MAX_NAME_TOKEN_COUNT = 3;
/** Over the symbols between an airline's name and its flight's number. */
const NAME_GAP_PATTERN =
  /^(?:airline )?(?:tab |(?:(?:newline|tab|,|-) )?flight (?:number |no |\. |: |tab )*|number )?$/;
const FLIGHT_LABEL_PATTERN =
  /flight (?:(?:newline |tab )?number |no |\. )*(?:: )?(?:tab |newline )?$/;
const NAME_PREFIXES = new Set([...AIRLINE_NAMES.keys()].map(name => name.slice(0, 2)));
const isFlightWord = matchMeanings('flight depart airline airport travelClass');
const isCountedNoun = matchMeanings('of de party baggage night account');

/** Makes flight codes of the numbers in "Delta 72" and, in a text that names its airline, "Flight 72". */
export function markAirlines(tokens: Token[]): void {
  const mentions = tokens.some(isFlightWord) ? findAirlineMentions(tokens) : [];
  let mentionIndex = 0;
  tokens.forEach((token, index) => {
    mentionIndex += Number((mentions[mentionIndex + 1]?.lastIndex ?? index) < index);
    const mention = mentions[mentionIndex];
    if (!mention || !/^\d{1,4}$/.test(token.text) || isCountedNoun(tokens[index + 1])) {
      return;
    }
    const gapLength = index - mention.lastIndex;
    const followsName =
      gapLength > 0 &&
      gapLength < 8 &&
      !joinSymbols(tokens, index + 1, index + 4).includes('street') &&
      NAME_GAP_PATTERN.test(joinSymbols(tokens, mention.lastIndex + 1, index - 1));
    const hasLabel = token.header
      ? token.header.some(({ symbol }) => symbol === 'flight')
      : FLIGHT_LABEL_PATTERN.test(joinSymbols(tokens, index - 5, index - 1));
    // "Flight 2" counts the legs.
    if (hasLabel ? token.text.length > 1 : followsName) {
      token.symbol = 'flightCode';
      token.shape = 'spaced';
      token.value = mention.designator + token.text;
    }
  });
}

function findAirlineMentions(tokens: Token[]): AirlineMention[] {
  const mentions: AirlineMention[] = [];
  tokens.forEach((token, firstIndex) => {
    const length = NAME_PREFIXES.has(token.text.slice(0, 2)) ? MAX_NAME_TOKEN_COUNT : 0;
    let name = '';
    for (let lastIndex = firstIndex; lastIndex < firstIndex + length; lastIndex++) {
      name += tokens[lastIndex]?.text;
      const designator = AIRLINE_NAMES.get(name);
      const nextSymbol = getSymbol(tokens, lastIndex + 1);
      const isOtherName =
        PLACE_LIKE_AIRLINE_NAMES.has(name) ||
        (WORD_LIKE_AIRLINE_NAMES.has(name) &&
          nextSymbol === 'word' &&
          tokens[lastIndex + 1]?.letterCase !== 'lower');
      if (designator && (nextSymbol === 'airline' || !isOtherName)) {
        mentions.push({ designator, lastIndex });
      }
    }
  });
  return mentions;
}
