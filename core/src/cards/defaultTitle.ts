import { isJourney, type CardData } from './cardTimes';

type TitleFields = Pick<
  CardData,
  | 'type'
  | 'transportMode'
  | 'title'
  | 'flightNumber'
  | 'origin'
  | 'originCode'
  | 'destination'
  | 'destinationCode'
>;

/** A journey's route, else its number. Empty for any other card, which needs a typed title. */
export function getDefaultTitle(card: TitleFields): string {
  if (!isJourney(card)) {
    return '';
  }
  const origin = card.origin.trim() || card.originCode;
  const destination = card.destination.trim() || card.destinationCode;
  return (origin || destination ? `${origin} → ${destination}` : card.flightNumber).trim();
}

/**
 * The title that `card` is saved with. It is stored because 1.0.0 requires one, so a default title
 * is recognized by comparison with `previousCard`, and then follows the route.
 */
export function resolveTitle(card: TitleFields, previousCard?: TitleFields): string {
  const title = card.title.trim();
  const isDefault = title === '' || (previousCard && title === getDefaultTitle(previousCard));
  return (isDefault && getDefaultTitle(card)) || title;
}
