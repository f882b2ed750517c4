import type { PlaceSource } from '../../cities/PlaceDirectory';
import { getDatePart } from '../../foundation/time/localDateTimes';
import type { Stop } from '../../records/recordTypes';
import {
  getLocalEndpoint,
  getStartDate,
  hasTwoPlaces,
  isScheduledJourney,
  type CardTimes,
  type ZoneNames,
} from '../cardTimes';
import { buildLegs, locateJourney, type Leg } from './buildLegs';
import {
  findFirstEndAt,
  hasProvisionalEnd,
  readChoices,
  type CardChoices,
  type ScheduleSource,
} from './cardChoices';
import { findLocationAt } from './findLocationAt';
import { TripGeography, type CardLocation, type CardLocations } from './TripGeography';

/** A card's times with its stop and zones, chosen or derived. A null zone is unknown. */
export type CardSchedule = CardTimes & CardChoices & Required<ZoneNames>;

/**
 * Derives the stop, the zones and the end date of each of a trip's cards from its places, the stops
 * and the journeys around it. The results are in the order of `cards`, and depend neither on that
 * order nor on the device. Cards after the first `resultCount` serve only as context.
 */
export function deriveSchedules(
  cards: ScheduleSource[],
  stops: Stop[],
  places: PlaceSource,
  resultCount = cards.length,
): CardSchedule[] {
  const sources = cards.map(card => selectUserInput(card, stops));
  const geography = new TripGeography(stops, sources, places);
  const legs = buildLegs(
    sources.filter(card => isScheduledJourney(card) && !card.cancelled),
    geography,
  );
  const legsByCard = new Map(legs.map(leg => [leg.card, leg]));

  return sources.slice(0, resultCount).map(card => {
    const chosenStop = geography.stops.find(({ stopId }) => stopId === card.stopId) ?? null;
    let { start, end } = isScheduledJourney(card)
      ? (legsByCard.get(card) ?? buildLegs([card], geography)[0] ?? locateJourney(card, geography))
      : locateBooking(card, chosenStop, legs, geography);
    if (!start && !end && card.type !== 'flight') {
      start = end = chosenStop;
    }
    const startTimeZone = start?.timeZone ?? null;
    const endTimeZone = end?.timeZone ?? null;
    const dayStop = isScheduledJourney(card)
      ? geography.listStopsOn(getStartDate(card))[0]
      : undefined;
    return {
      type: card.type,
      dayDate: card.dayDate,
      startAt: card.startAt,
      endAt: hasProvisionalEnd(card)
        ? findFirstEndAt(card, startTimeZone, endTimeZone)
        : card.endAt,
      stopId: card.chosenFields.includes('stopId')
        ? card.stopId
        : (start?.stopId ?? end?.stopId ?? dayStop?.stopId ?? null),
      chosenFields: card.chosenFields,
      startTimeZone,
      endTimeZone,
      startZoneName: (startTimeZone && start?.name) || null,
      endZoneName: (endTimeZone && end?.name) || null,
    };
  });
}

/** `card` without what was derived when it was saved. */
function selectUserInput(card: ScheduleSource, stops: Stop[]): ScheduleSource {
  const provisionalEndAt = hasProvisionalEnd(card) ? findFirstEndAt(card) : null;
  return {
    ...card,
    ...readChoices(card, stops),
    provisionalEndAt,
    endAt: provisionalEndAt ?? card.endAt,
  };
}

/** Locates a card that is no leg by its own places, else by where the traveller is at its time. */
function locateBooking(
  card: ScheduleSource,
  chosenStop: CardLocation | null,
  legs: Leg[],
  geography: TripGeography,
): CardLocations {
  const startAt = getLocalEndpoint(card, 'start');
  const startDate = getDatePart(startAt);
  const endDate = getDatePart(card.endAt) ?? startDate;
  const isRental = card.type === 'transport' && card.transportMode === 'car';
  const route = hasTwoPlaces(card)
    ? geography.locateRoute(card, card.type !== 'transport' ? 'air' : isRental ? 'ground' : 'local')
    : null;
  const start = geography.applyChosenZone(
    route?.start ??
      (chosenStop?.timeZone ? chosenStop : null) ??
      geography.locateAddress(card) ??
      (isRental ? null : route?.end) ??
      (card.type === 'hotel' && startDate ? geography.findEveningStop(startDate) : null) ??
      (startAt ? findLocationAt(startAt, legs, geography) : null),
    card.startTimeZone,
    startDate,
  );
  const dropOff =
    isRental && card.endAt && !card.startTimeZone
      ? findLocationAt(card.endAt, legs, geography)
      : null;
  return {
    start,
    end: geography.applyChosenZone(route?.end ?? dropOff ?? start, card.endTimeZone, endDate),
  };
}
