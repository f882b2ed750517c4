import type { Card } from '../records/recordTypes';

/** The card's title without its confirmation number, which people often type there too. */
export function getLockScreenTitle({ data }: Card): string {
  const characters = data.confirmation.match(/[\p{L}\p{N}]/gu);
  return characters
    ? data.title.replace(new RegExp(characters.join('[\\s./-]*'), 'gi'), '•••')
    : data.title;
}
