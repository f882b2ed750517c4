import type { Grammar } from './Grammar';

export const RENTAL_RULES: Grammar = {
  carMessage:
    '{opening}\n{rentalHeading?}\n{rentalSections!}\n{footer}|{rentalHeading}\n{rentalSections!}',
  rentalHeading:
    '{your} {Rental} {confirmed}|{word} {Rental}|{Rental} - {heading}|{your} {Rental} {inCity} {city}|{word} Rent a Car',
  rentalSections: '{codeSection}\n{rentalDates}\n{rentalExtra}\n{rentalExtra*}\n{extraLine?}',
  rentalExtra:
    '{Car}={words}|{word} {word} or similar|{Car}={word} {threeDigits} or similar|{Driver}={person}|{Total}={price}|Automatic, {digit} {Seat}|{Flight}={anyFlightNumber}|Opening hours={anyTime} - {anyTime}',
  carLocation: '@ {Airport}|@ {Airport}|@ {word}|@ {Station}|@|{Airport} de @',
  rentalDates: `{PickUp}\n{origin}\n{startDate};{startTime}\n{openingHours}\n{DropOff}\n{destination}\n{endDate};{endTime}\n{openingHours}
    |{PickUp}={startDate} {at?} {startTime}\n{origin}\n{contactSection}\n{DropOff}={endDate} {at?} {endTime}\n{destination}
    |{PickUp}={origin};{startDate};{startTime}\n{DropOff}={destination};{endDate};{endTime}
    |{PickUp}\n{Address}={origin}\n{Date}={startDate}\n{Time}={startTime}\n{DropOff}\n{Address}={destination}\n{Date}={endDate}\n{Time}={endTime}
    |{PickUp} {Address}={origin}\n{contactSection}\n{PickUp} {Date}={startDate}, {startTime}\n{DropOff} {Date}={endDate}, {endTime}
    |{PickUp} {Date}={startDate}\n{PickUp} {Time}={startTime}\n{DropOff} {Date}={endDate}\n{DropOff} {Time}={endTime}
    |{PickUp};{DropOff}\n{origin};{destination}\n{startDate};{endDate}\n{startTime};{endTime}
    |{PickUp}\n{origin}\n{address}\n{startTime};{startDate}\n{DropOff}\n{destination}\n{endTime};{endDate}
    |{origin}\n{startDate} {startTime} - {endDate} {endTime}
    |{PickUp} {in} {origin} {on} {startDate} {at} {startTime}, {DropOff} {on} {endDate} {at} {endTime}.`,
};
