import { BOOKING_FAMILIES, type BookingFields, type BookingKind } from '../../bookings/Booking';
import { readBoardingPass } from '../barcodes/boardingPass';
import { mergeFields } from '../merge/mergeBookings';
import { moveReferenceDate, type ReaderContext, type Section } from '../model/BookingReader';
import {
  CONFIDENCE,
  createFields,
  createStructuredBooking,
  createTravelers,
} from '../model/FoundBooking';
import { findKind, listConcepts } from '../values/concepts';
import { formatSeat } from '../values/formatSeat';
import { LabelledFields } from '../values/LabelledFields';
import { getObject, getText, listObjects } from '../values/looseJson';
import { createCoordinates, isRegionalTimeZone } from '../values/placeZones';
import { createPriceFields } from '../values/prices';
import { findFlightNumber, formatFlightNumber, splitRoute } from '../values/routes';
import {
  createScheduleFields,
  parseIsoTimestamp,
  type Side,
  type Timestamp,
} from '../values/timestamps';
import type { Pass } from './parsePass';

const TRANSIT_KINDS = new Map<string, BookingKind>([
  ['PKTransitTypeAir', 'flight'],
  ['PKTransitTypeTrain', 'train'],
  ['PKTransitTypeBus', 'bus'],
  ['PKTransitTypeBoat', 'ferry'],
]);

/** Semantic tags win over labelled fields, and those over the barcode. A loyalty card gives nothing. */
export function convertPass(pass: Pass, baseContext: ReaderContext): Section {
  const relevantDate = parseIsoTimestamp(pass.relevantDate)?.date;

  const legs = pass.barcode
    ? readBoardingPass(pass.barcode, relevantDate ?? baseContext.referenceDate)
    : [];
  const context = moveReferenceDate(baseContext, relevantDate ?? legs[0]?.fields.startDate?.value);
  const kind = TRANSIT_KINDS.get(pass.transitType) ?? legs[0]?.kind ?? findPassKind(pass);
  if (!kind) {
    return {};
  }
  const labelled = new LabelledFields(pass.fields, kind, context);
  const details = {
    ...(BOOKING_FAMILIES[kind] === 'journey' ? {} : readTitle(pass, kind, labelled)),
    ...(['journey', 'rental'].includes(BOOKING_FAMILIES[kind])
      ? readRoute(pass, kind, labelled)
      : {}),
    ...createFields({ address: getText(pass.semantics.venueName) }),
    ...labelled.readDetails(),
    ...readSemanticTags(pass),
  };
  // Each pass of a connection carries the barcode of all its legs.
  const leg =
    legs.find(({ fields }) => fields.originCode?.value === details.originCode?.value) ?? legs[0];
  const known = { ...leg?.fields, ...details };
  const schedule = {
    ...readSchedule('start', pass, kind, known, labelled, context),
    ...readSchedule('end', pass, kind, known, labelled, context),
  };
  const fields = mergeFields(schedule, known);
  const isTicket = pass.style === 'boardingPass' || pass.style === 'eventTicket';
  if (!isTicket && !fields.startDate) {
    return {};
  }
  const { givenName, familyName } = getObject(pass.semantics.passengerName);
  const seats = listObjects(pass.semantics.seats).map(seat =>
    formatSeat(
      kind,
      getText(seat.seatSection),
      getText(seat.seatRow),
      getText(seat.seatNumber, seat.seatIdentifier),
    ),
  );
  const travelers = createTravelers({
    name: getText(
      `${getText(givenName)} ${getText(familyName)}`,
      pass.semantics.attendeeName,
      labelled.readPersonName(),
      leg?.travelers[0]?.name,
    ),
    // The printed seat names its coach or row in words.
    seat: getText(labelled.readSeat(), seats.filter(Boolean).join(', '), leg?.travelers[0]?.seat),
    barcode: pass.barcode,
  });
  return {
    bookings: [
      createStructuredBooking(kind, fields, {
        travelers,
        status: pass.isVoided ? 'cancelled' : 'confirmed',
      }),
    ],
  };
}

function findPassKind({
  style,
  fields,
  organizationName,
  description,
  logoText,
}: Pass): BookingKind | undefined {
  const labels = fields
    .filter(({ group }) => group !== 'back')
    .map(({ key, label }) => `${key} ${label}`)
    .join(' ');
  const text = `${organizationName} ${logoText} ${description} ${labels}`;
  const [labelConcepts, concepts] = [listConcepts(labels), listConcepts(text)];
  const hasLabel = (...names: string[]): boolean => names.some(name => labelConcepts.has(name));
  if (hasLabel('checkIn', 'arrive') && hasLabel('checkOut')) {
    return 'hotel';
  }
  const vehicleKind = findKind(text, ['flight', 'train', 'bus', 'ferry', 'car']);
  if (style === 'boardingPass') {
    return vehicleKind ?? findKind(text) ?? 'bus';
  }
  if (
    vehicleKind &&
    hasLabel('from', 'origin', 'depart') &&
    hasLabel('to', 'destination', 'arrive')
  ) {
    return vehicleKind;
  }
  if (style === 'eventTicket') {
    return 'event';
  }
  const isBooked = concepts.has('ticket') || concepts.has('booking');
  if (style !== 'generic' || (hasLabel('account') && !isBooked)) {
    return undefined;
  }
  return findKind(text) ?? (isBooked ? 'event' : undefined);
}

function readTitle(pass: Pass, kind: BookingKind, labelled: LabelledFields): BookingFields {
  const heading = pass.fields.find(
    ({ group, value }) => group === 'primary' && labelled.isHeading(value),
  )?.value;
  const { logoText, organizationName, description } = pass;
  return {
    ...createFields(
      { title: getText(description, logoText, organizationName) },
      CONFIDENCE.doubtful,
    ),
    ...createFields(
      { title: kind === 'event' ? heading : getText(heading, logoText, organizationName) },
      CONFIDENCE.inferred,
    ),
    ...createFields({ title: labelled.readTitle() }, CONFIDENCE.labelled),
  };
}

function readRoute(pass: Pass, kind: BookingKind, labelled: LabelledFields): BookingFields {
  const primaryFields = pass.fields.filter(({ group }) => group === 'primary');
  const route =
    [primaryFields[0]?.value ?? '', pass.description].map(splitRoute).find(Boolean) ?? [];
  const readPlaces = ([origin, destination]: { label: string; value: string }[]): BookingFields =>
    origin && destination
      ? { ...labelled.readPlace('start', origin), ...labelled.readPlace('end', destination) }
      : {};
  const frontText = pass.fields
    .filter(({ group, key }) => group !== 'back' && !/gate|seat/i.test(key ?? ''))
    .map(({ value }) => value)
    .join('\n');
  return {
    ...createFields(
      {
        flightNumber:
          kind === 'flight' ? formatFlightNumber(findFlightNumber(frontText) ?? '') : null,
      },
      CONFIDENCE.inferred,
    ),
    ...readPlaces(route.map(value => ({ label: '', value }))),
    ...readPlaces(pass.style === 'boardingPass' ? primaryFields : []),
    ...labelled.readPlace('start'),
    ...labelled.readPlace('end'),
  };
}

function readSemanticTags({ semantics: tags }: Pass): BookingFields {
  const { amount, currencyCode } = getObject(tags.totalPrice);
  const getPlaceName = (prefix: string): string =>
    getText(
      ['StationName', 'CityName', 'AirportName', 'LocationDescription'].map(
        suffix => tags[prefix + suffix],
      ),
    );
  return {
    ...createFields({
      title: getText(tags.eventName),
      confirmation: getText(tags.confirmationNumber),
      flightNumber: getText(
        formatFlightNumber(getText(tags.flightCode, tags.flightNumber), getText(tags.airlineCode)),
        tags.airlineCode ? '' : tags.vehicleNumber,
      ),
      origin: getPlaceName('departure'),
      originCode: getText(tags.departureAirportCode),
      destination: getPlaceName('destination'),
      destinationCode: getText(tags.destinationAirportCode),
      terminal: getText(tags.departureTerminal),
      gate: getText(tags.departureGate, tags.departurePlatform),
      phone: getText(tags.venuePhoneNumber),
    }),
    ...createPriceFields(getText(amount), getText(currencyCode)),
  };
}

function readSchedule(
  side: Side,
  pass: Pass,
  kind: BookingKind,
  known: BookingFields,
  labelled: LabelledFields,
  context: ReaderContext,
): BookingFields {
  const { semantics: tags } = pass;
  const [placeField, tagPrefix, movement, eventTag] =
    side === 'start'
      ? (['origin', 'departure', 'Departure', 'eventStartDate'] as const)
      : (['destination', 'destination', 'Arrival', 'eventEndDate'] as const);
  const isElsewhere = side === 'end' && BOOKING_FAMILIES[kind] === 'journey';
  const { latitude, longitude } = getObject(
    tags[`${tagPrefix}Location`] ?? tags.venueLocation ?? (isElsewhere ? null : pass.locations),
  );
  const statedZone = getText(
    tags[`${tagPrefix}LocationTimeZone`],
    getObject(tags.eventStartDateInfo).timeZone,
  );
  const setting = {
    place: {
      airportCode: known[`${placeField}Code`]?.value,
      coordinates: createCoordinates(latitude, longitude),
      texts: [known[placeField]?.value, known.address?.value, known.title?.value],
    },
    timeZone: isRegionalTimeZone(statedZone) ? statedZone : undefined,
    printedText: pass.text,
  };
  const convertTimestamp = (timestamp: Timestamp | undefined): BookingFields =>
    createScheduleFields(side, timestamp, setting, context);
  const taggedText = getText(
    tags[`current${movement}Date`],
    tags[`original${movement}Date`],
    tags[eventTag],
    getObject(tags[`${eventTag}Info`]).date,
  );
  const stated = mergeFields(
    convertTimestamp(parseIsoTimestamp(taggedText)),
    convertTimestamp(labelled.findTimestamp(side)),
  );
  // A pass becomes relevant at its start or somewhat earlier: a flight's at boarding.
  const { startDate, startTime } = convertTimestamp(parseIsoTimestamp(pass.relevantDate));
  const isStartTime = kind !== 'flight' && kind !== 'hotel' && startTime?.value !== '00:00';
  return mergeFields(stated, {
    ...createFields({ startDate: startDate?.value }, CONFIDENCE.inferred),
    ...createFields({ startTime: isStartTime ? startTime?.value : null }, CONFIDENCE.doubtful),
  });
}
