import { findCountry } from '../../../foundation/regions/regions';
import type { BarcodeFormat } from '../../../records/cardTraveler';
import {
  BOOKING_FAMILIES,
  type BookingFamily,
  type BookingFields,
  type BookingKind,
} from '../../bookings/Booking';
import { formatPersonName } from '../../printed/formatPersonName';
import { createBarcode } from '../barcodes/ticketBarcodes';
import type { ReaderContext } from '../model/BookingReader';
import {
  createFields,
  createStructuredBooking,
  createTravelers,
  type FoundBooking,
  type FoundTraveler,
} from '../model/FoundBooking';
import { assertBookingCount } from '../model/ImportError';
import { formatSeat } from '../values/formatSeat';
import { getObject, getText, listObjects, type JsonObject } from '../values/looseJson';
import { createCoordinates, type Place } from '../values/placeZones';
import { createPriceFields } from '../values/prices';
import { findAirportCode, formatFlightNumber } from '../values/routes';
import {
  combineTimestamps,
  createScheduleFields,
  listTimestamps,
  type Side,
} from '../values/timestamps';

/** What differs between the families of reservations. */
interface Subject extends Record<Side, { time: unknown; place: unknown }> {
  values: Parameters<typeof createFields>[0];
}

/** Matches the type of a reservation, or of what a plain `Reservation` is for. */
const KIND_PATTERNS: [BookingKind, RegExp][] = [
  ['flight', /^Flight/],
  [
    'hotel',
    /^(?:Lodging|Hotel|Hostel|Motel|Resort|BedAndBreakfast|Campground|VacationRental|Apartment)/,
  ],
  ['train', /^Train/],
  ['bus', /^Bus(?:Reservation|Trip)/],
  ['ferry', /^Boat/],
  ['car', /^(?:RentalCar|Car$|Taxi)/],
  ['restaurant', /^(?:FoodEstablishment|Restaurant|BarOrPub|CafeOr)/],
  ['event', /Event|Festival|TouristAttraction/],
];
const TOKEN_FORMATS: [BarcodeFormat, RegExp][] = [
  ['qr', /^qr(?:code)?:/i],
  ['aztec', /^aztec(?:code)?:/i],
  ['pdf417', /^pdf417:/i],
  ['dataMatrix', /^datamatrix:/i],
  ['code128', /^(?:bar)?code128:/i],
];
const MAX_DEPTH = 8;

/** Reads the schema.org reservations anywhere in JSON-LD, or in microdata of the same shape. */
export function readReservations(
  data: unknown,
  printedText: string,
  context: ReaderContext,
): FoundBooking[] {
  const reservations = listReservations(data, 0);
  assertBookingCount(reservations.reduce((sum, node) => sum + countTravelers(node), 0));
  return reservations.flatMap(
    reservation => convertReservation(reservation, printedText, context) ?? [],
  );
}

function getType(node: unknown): string {
  return getText(getObject(node)['@type']).split(/[/:]/).at(-1) ?? '';
}

/** A thing is an object with a name, or only its name. */
function getName(thing: unknown): string {
  const { name, givenName, familyName } = getObject(thing);
  return getText(thing, name, `${getText(givenName)} ${getText(familyName)}`);
}

/** One node per reserved thing. The parts of a package inherit its properties. */
function listReservations(data: unknown, depth: number): JsonObject[] {
  return (depth > MAX_DEPTH ? [] : listObjects(data)).flatMap(node => {
    const { subReservation, ...shared } = node;
    assertBookingCount([subReservation ?? node.reservationFor].flat().length);
    if (subReservation) {
      return listReservations(
        listObjects(subReservation).map(part => ({ ...shared, ...part })),
        depth + 1,
      );
    }
    if (!getType(node).endsWith('Reservation')) {
      return listReservations(Object.values(node).flat(), depth + 1);
    }
    return [node.reservationFor].flat().map(reservationFor => ({ ...node, reservationFor }));
  });
}

function convertReservation(
  node: JsonObject,
  printedText: string,
  context: ReaderContext,
): FoundBooking | undefined {
  const [kind] = [node, node.reservationFor].flatMap(
    typed => KIND_PATTERNS.find(([, pattern]) => pattern.test(getType(typed)))?.[0] ?? [],
  );
  if (!kind) {
    return undefined;
  }
  const subject = SUBJECT_READERS[BOOKING_FAMILIES[kind]](node, getObject(node.reservationFor));
  const places = {
    start: readPlace(subject.start.place, kind, context),
    end: readPlace(subject.end.place, kind, context),
  };
  const readSchedule = (side: Side): BookingFields => {
    const texts = [subject[side].time].flat().map(time => getText(time, getObject(time)['@value']));
    const timestamp = combineTimestamps(texts.flatMap(text => listTimestamps(text, context)));
    // Hotels write midnight for a day without a time.
    const isDateOnly = kind === 'hotel' && timestamp?.time === '00:00';
    return createScheduleFields(
      side,
      isDateOnly ? { date: timestamp.date } : timestamp,
      { place: places[side], printedText },
      context,
    );
  };
  const link = getText(node.modifyReservationUrl, node.url);
  const fields = {
    ...createFields({
      ...subject.values,
      originCode: places.start.airportCode,
      destinationCode: places.end.airportCode,
      confirmation: getText(node.reservationNumber, node.reservationId, node.confirmationNumber),
      link: /^https?:\/\//.test(link) ? link : null,
    }),
    ...readSchedule('start'),
    ...readSchedule('end'),
    ...readPrice(node),
  };
  const statusText = `${getName(node.reservationStatus)} ${getText(getObject(node.reservationStatus)['@id'], getObject(node.reservationFor).eventStatus)}`;
  return (
    (fields.startDate ?? fields.confirmation) &&
    createStructuredBooking(kind, fields, {
      status: /cancel/i.test(statusText) ? 'cancelled' : 'confirmed',
      travelers: listTravelers(node, kind),
      transportMode: getType(node).startsWith('Taxi') ? 'taxi' : undefined,
    })
  );
}

/** Both the current property names and those of Gmail's markup are in use. */
const SUBJECT_READERS: Record<BookingFamily, (node: JsonObject, item: JsonObject) => Subject> = {
  journey(_node, trip) {
    const [origin, destination] = ['departure', 'arrival'].map(prefix =>
      ['Airport', 'Station', 'BusStop', 'BoatTerminal']
        .map(suffix => trip[prefix + suffix])
        .find(Boolean),
    );
    const airlineCode = getText(
      ...[trip.airline, trip.provider, trip.carrier].map(airline => getObject(airline).iataCode),
      trip.airline,
    );
    return {
      start: { time: trip.departureTime ?? trip.departureDay, place: origin },
      end: { time: trip.arrivalTime, place: destination },
      values: {
        origin: getName(origin),
        destination: getName(destination),
        flightNumber: getText(
          formatFlightNumber(getText(trip.flightNumber), airlineCode),
          trip.trainNumber,
          trip.busNumber,
        ),
        terminal: getText(trip.departureTerminal),
        gate: getText(trip.departureGate, trip.departurePlatform),
      },
    };
  },
  stay: (node, lodging) => ({
    start: { time: [node.checkinTime, node.checkinDate], place: lodging },
    end: { time: [node.checkoutTime, node.checkoutDate], place: lodging },
    values: {
      title: getName(node.reservationFor),
      address: formatAddress(lodging),
      phone: getText(lodging.telephone),
    },
  }),
  rental: (node, car) => ({
    start: { time: node.pickupTime, place: node.pickupLocation },
    end: { time: node.dropoffTime, place: node.dropoffLocation ?? node.pickupLocation },
    values: {
      title: getText([car.rentalCompany, node.provider, car.provider, car].map(getName)),
      origin: getName(node.pickupLocation),
      destination: getName(node.dropoffLocation),
      address: formatAddress(node.pickupLocation),
      phone: getText(getObject(node.pickupLocation).telephone),
    },
  }),
  visit(node, item) {
    const place = item.location ?? item;
    return {
      start: { time: node.startTime ?? item.startDate ?? node.startDate ?? item.doorTime, place },
      end: { time: node.endTime ?? item.endDate, place },
      values: {
        title: getName(node.reservationFor),
        address: joinParts([getName(item.location), formatAddress(place)], ', '),
        phone: getText(getObject(place).telephone),
      },
    };
  },
};

function joinParts(parts: unknown[], separator: string): string {
  return parts
    .map(part => getText(part))
    .filter(Boolean)
    .join(separator);
}

function formatAddress(place: unknown): string {
  const { address } = getObject(place);
  const { streetAddress, postalCode, addressLocality, addressRegion, addressCountry } =
    getObject(address);
  const [street, country] = [getText(address, streetAddress), getName(addressCountry)];
  // Some senders put the whole address in the street, and its parts beside it.
  const afterStreet = street.replace(/^[^,]*/, '');
  const [code, locality, ...areas] = [
    postalCode,
    addressLocality,
    addressRegion === addressLocality ? '' : addressRegion,
    findCountry(country)?.name ?? country,
  ].map(part => (afterStreet.includes(getText(part)) ? '' : part));
  return joinParts([street, joinParts([code, locality], ' '), ...areas], ', ');
}

function readPlace(place: unknown, kind: BookingKind, { airports }: ReaderContext): Place {
  const { iataCode, geo } = getObject(place);
  const { latitude, longitude } = getObject(geo ?? place);
  return {
    airportCode:
      kind === 'flight'
        ? findAirportCode(getText(iataCode).toUpperCase() || getName(place), airports)
        : undefined,
    coordinates: createCoordinates(latitude, longitude),
    texts: [formatAddress(place), getName(place)],
  };
}

function readPrice(node: JsonObject): BookingFields {
  const prices = [getObject(node.totalPrice), node, getObject(node.reservedTicket)].map(
    ({ totalPrice, price, priceCurrency }) =>
      createPriceFields(getText(totalPrice, price), getText(priceCurrency, node.priceCurrency)),
  );
  return prices.find(({ price }) => price) ?? {};
}

function countTravelers({ reservedTicket, underName }: JsonObject): number {
  return Math.max(1, listObjects(reservedTicket).length, [underName].flat().length);
}

function listTravelers(node: JsonObject, kind: BookingKind): FoundTraveler[] {
  const tickets = listObjects(node.reservedTicket);
  const people = [node.underName].flat();

  return Array.from({ length: countTravelers(node) }).flatMap((_item, index) => {
    const ticket = {
      ...(index === 0 ? node : {}),
      underName: people[index],
      ...tickets[index],
    } as JsonObject;
    const { seatSection, seatRow, seatNumber } = getObject(ticket.ticketedSeat);
    const row = getText(seatRow, ticket.venueRow);
    const seat = getText(seatNumber, ticket.ticketedSeat, ticket.airplaneSeat, ticket.venueSeat);
    const token = typeof ticket.ticketToken === 'string' ? ticket.ticketToken : '';
    const [format, prefixPattern = ''] =
      TOKEN_FORMATS.find(([, pattern]) => pattern.test(token)) ?? [];
    return createTravelers({
      name: formatPersonName(getName(ticket.underName)),
      seat: formatSeat(kind, getText(seatSection, ticket.venueSection), row, seat),
      barcode: createBarcode(format, token.replace(prefixPattern, ''), false),
    });
  });
}
