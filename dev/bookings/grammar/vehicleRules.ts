import type { Grammar } from './Grammar';

const GROUND_RULES = ['train', 'bus', 'ferry'].flatMap(kind => [
  [`${kind}Message`, '{journeyMessage}'],
  [`${kind}Codes`, '{codeLine}|{Order}={orderNumber}'],
  [`${kind}Origin`, '{origin}'],
  [`${kind}Destination`, '{destination}'],
]);

/** What tells flights, trains, buses and ferries apart. In a location, `@` is the city. */
export const VEHICLE_RULES: Grammar = {
  ...Object.fromEntries(GROUND_RULES),

  flightMessage: '{journeyMessage}',
  flightCodes:
    '{Code}={orderNumber}\n{Locator}={code}|{AgencyCode}={orderNumber};{codeLine}|{AgencyCode}={orderNumber}|{Code}: {word}: {orderNumber}, Airline: {code}|{Seat}\t{words}\t{Code}\n{twoDigits}C\t{words}\t{code}',
  flightVehicle: '{Flight}',
  flightHeading:
    '{your} {Flight} {confirmed}|{word} Airlines|{word} Air - {Ticket}|{your} {Flight}|{Route}|{word} Airways {heading}|Boarding pass',
  flightService:
    '{flightNumber}|{flightNumber}|{flightNumber}|{word} Airlines {flightNumber}|{word} {flightNumber}|{flightNumber} ({word} Air)|({flightNumber})|{flightNumber} - {words}|{word} Airways {threeDigits}',
  flightLocation: '@|@|@ {word}|@ {Airport}|@ {word} {Airport}',
  flightOrigin:
    '{origin} ({originCode})|{origin} ({originCode})|{originCode}|{origin}|{originCode} {origin}|{origin}, {word} ({originCode}) Terminal {digit}',
  flightDestination:
    '{destination} ({destinationCode})|{destination} ({destinationCode})|{destinationCode}|{destination}|{destinationCode} {destination}|{destination}, {word} ({destinationCode}) Terminal {digit}',
  flightExtra:
    'Terminal={digit}|{Baggage}={digit} x 23kg|{Operator} {word} Airlines|{Operator}={words}, {anyFlightNumber}|{Operator} {word} Air as {anyFlightNumber}|Airbus A3{twoDigits}|Aircraft=Boeing B7{twoDigits}|Economy ({word})|Gate=B{twoDigits}|Online check-in {since} {deadlineDate} {anyTime}|{Seat} {twoDigits}F|Frequent flyer={anyFlightNumber}|{Total}={anyFlightNumber} {price}',

  trainVehicle: '{Train}',
  trainHeading: '{your} {Train} {Ticket}|{word} Rail|{Ticket}|{Route}|{Train} {heading}',
  trainService:
    'ICE {threeDigits}|TGV {fourDigits}|IC{threeDigits}|Intercity {fourDigits}|{word} {fourDigits}|{fourDigits}|Regional {threeDigits}|AVE {fourDigits}|{word} Railways|FR {fourDigits}|RE{twoDigits}',
  trainLocation:
    '@|@ {Station}|@ {Station}|@ {word}|@ {word} {word}|@ St {word}|@-{word}|@ {Station} de {word}|@ {Airport}',
  trainExtra:
    '{Platform} {digit}|{Platform}={digit};{Seat}={twoDigits}|{Platform} {digit}, {Seat} {twoDigits}|{digit}. {Class}|{Operator} {word} Rail',

  busVehicle: '{Bus}',
  busHeading: '{your} {Bus} {Ticket}|{word} {Bus}|{Bus} {heading}|{Route}',
  busService:
    '{Bus} {threeDigits}|N{threeDigits}|{word} {threeDigits}|{threeDigits}|{Route} {fourDigits}',
  busLocation: '@|@ {Bus} {Station}|@ ZOB|@ {word}|@ {word} Coach Station|@ {Airport}',
  busExtra:
    '{Seat} {twoDigits}|{Baggage}={digit} x 20kg|{Operator} {word} {Bus}|{Bus} {words}|{Boarding} 15 min',

  ferryVehicle: '{Ferry}',
  ferryHeading: '{your} {Ferry} {Ticket}|{word} Ferries|{Ferry} {heading}|{word} Lines',
  ferryService: '{Ferry} {word}|MS {word}|{word} {word}|{word} Ferries',
  ferryLocation: '@|@|@ {Port}|{Port} de @|{word}',
  ferryExtra:
    'Deck {digit}|{Class}={words}|{Car}={word} {anyCode}|{Ferry}={words}|{Port} {words}|{Boarding} 45 min',
};
