import type { Card } from '../records/recordTypes';

/** A shorter entry, such as "n/a", is no secret and would mask parts of ordinary words. */
const MIN_CONFIRMATION_LENGTH = 4;
/** Spaces, punctuation, zero-width characters and dashes. */
const SEPARATOR_PATTERN = '[\\s!-/:_\\u200b-\\u2015]*';

/** The card's title without its confirmation number, which people often type there too. */
export function getLockScreenTitle({ data }: Card): string {
  const characters = data.confirmation.normalize('NFKC').match(/[\p{L}\p{N}]/gu) ?? [];
  return characters.length < MIN_CONFIRMATION_LENGTH
    ? data.title
    : data.title
        .normalize('NFKC')
        .replace(new RegExp(characters.join(SEPARATOR_PATTERN), 'gi'), '•••');
}
