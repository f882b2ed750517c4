import type { Grammar } from './Grammar';

/** Layouts that flights, trains, buses and ferries share. */
export const JOURNEY_RULES: Grammar = {
  journeyMessage: `{opening}\n{kindHeading?}\n{journeyCodes}\n{passengerLine?}\n{journeySummary}\n{tableHeader}\n{legs}\n{kindExtra*}{footer}
    |{opening}\n{kindHeading}\n{journeySummary}\n{tableHeader}\n{legs}\n{journeyFields!}\n{footer}
    |{kindHeading}\n{journeyFields!}\n{tableHeader}\n{legs}\n{footer}
    |{kindHeading?}\n{journeyCodes}\n{legs}\n{kindExtra?}
    |{greetingLine?} {journeyCodes}\n{legs}
    |{kindHeading}\n{journeyCodes}\n{Date}={pastDate}\n{passengerLine}\n{legs}\n{kindExtra*}`,
  journeyCodes:
    '{codeSection}|{codeSection}|{codeSection}|{Locator}={code}|Confirmation={code} ({word} Airlines)\nBooking ID={orderNumber}|{Code}={orderNumber}\n{Locator}={code}',
  journeyFields: '{journeyCodes}\n{passengerLine}\n{extraLine?}\n{kindExtra?}',
  passengerLine:
    '{Passenger}={person}|{Passenger}={person};{Seat} {twoDigits}A|{person};{digit} {People}',
  journeySummary:
    '|||||{Route}|{route}|{Route}={route}\n{unrelatedStartDate} - {finalDate}|{your} {kindVehicle} {to} {city} {on} {startDate} {confirmed}',
  tableHeader:
    '|||||{From};{To};{kindVehicle};{Depart};{Arrive}|{Date};{kindVehicle};{Depart};{Arrive};{Class}|{words};{Date};{Time};{words}|{word};{Date};{Time};{Booking}',
  route: '{kindOrigin}~{kindDestination}',
  service: '{kindService}|{kindVehicle} {kindService}|{kindVehicle}={kindService}',
  legSection: '{legHeading}\n{leg}\n{legExtra?}\n{legNote?}',
  legHeading:
    '|||{direction}|{direction}|{kindVehicle} {legNumber}|{direction}={route}|{direction} {on} {startDate}|{startDate}',
  legExtra: '{kindExtra}|{kindExtra}|{Class}={word}|{Seat}={twoDigits}C|{words}',
  legNote:
    '{Duration}={duration}|{Duration}={duration}|{Boarding}={beforeStartTime}|{Boarding}={beforeStartTime} {unrelatedStartDate}|{Layover}={duration}|{Validity}={unrelatedStartDate}|{kindExtra}|{extraLine}',
  duration:
    '{digit}h {twoDigits}m|0{digit}:{twoDigits}|{digit}h{twoDigits}|{digit}:{twoDigits} h|{digit}h',
  leg: '{labelledLeg}|{labelledLeg}|{stackedLeg}|{stackedLeg}|{rowLeg}|{rowLeg}|{sentenceLeg}',
  labelledLeg: `{service}\n{From}={kindOrigin}\n{To}={kindDestination}\n{TravelDate}={startDate}\n{Depart}={startTime}\n{Arrive}={endTime} {dayOffset}
    |{TravelDate}={startDate}\n{service}\n{Depart}={kindOrigin};{startTime}\n{Arrive}={kindDestination};{endTime}
    |{service}\n{route}\n{Depart}={startDate} {at?} {startTime}\n{Arrive}={endDate} {at?} {endTime}
    |{route};{service}\n{Depart}={startTime};{startDate}\n{Arrive}={endTime};{endDate}
    |{service};{startDate}\n{Depart}={kindOrigin};{startDate} {startTime}\n{Arrive}={kindDestination};{endDate} {endTime}
    |{Depart}={startDate}, {startTime};{kindOrigin}\n{Arrive}={endDate}, {endTime};{kindDestination}\n{service}
    |{startDate}\n{service}\n{Depart}={startTime};{kindOrigin}\n{legExtra?}\n{Arrive}={endTime};{kindDestination}
    |{Route}={route}\n{TravelDate}={startDate}\n{Time}={startTime}\n{service?}
    |{Route}={route}\n{Depart}={startDate};{startTime}\n{service?}
    |{service}\n{route}\n{TravelDate}={startDate}\n{Boarding}={beforeStartTime}\n{Depart}={startTime}
    |{route}\n{service};{startDate}\n{Boarding};{Depart};{Arrive}\n{beforeStartTime};{startTime};{endTime}
    |{service}\n{Depart};{Arrive}\n{kindOrigin};{kindDestination}\n{startDate};{endDate}\n{startTime};{endTime}
    |{service}\n{Depart} {kindOrigin};{Arrive} {kindDestination}\n{startDate}\n{startTime};{endDate}\n{endTime}
    |{From}={kindOrigin};{startDate};{startTime}\n{To}={kindDestination};{endDate};{endTime}\n{service}
    |{service} {route}\n{startDate}, {Depart} {startTime}, {Arrive} {endTime}
    |{service};{route};{startDate}\n{Depart};{Arrive} ({endDate})\n{startTime};{endTime}
    |{route}\n{Depart}={startDate} {startTime}\n{Arrive}={endTime}\n{service}
    |{service}\n{route}\n{TravelDate}={startDate}`,
  stackedLeg: `{startDate}\n{startTime};{kindOrigin}\n{endTime} {dayOffset};{kindDestination}\n{service}
    |{startDate}\n{startTime};{kindOrigin}\n{service}\n{legExtra?}\n{duration?}\n{endTime};{kindDestination}
    |{startDate}\n{service}\n{kindOrigin};{startTime}\n{legExtra?}\n{kindDestination};{endTime} {dayOffset}
    |{startDate}\n{startTime};{kindOrigin}\n{anyAddress?}\n{endDate}\n{endTime};{kindDestination}\n{service}
    |{kindOrigin}\n{startDate}, {startTime}\n{kindDestination}\n{endDate}, {endTime}\n{service}
    |{service}\n{kindOrigin}\n{startTime}\n{startDate}\n{duration?}\n{kindDestination}\n{endTime}\n{endDate}
    |{startDate}\n{startTime};{endTime}\n{kindOrigin};{kindDestination}\n{service}
    |{service}\n{startDate};{endDate}\n{startTime};{endTime}\n{kindOrigin};{kindDestination}
    |{service}\n{kindOrigin};{kindDestination}\n{startTime};{endTime}\n{startDate};{endDate}
    |{route}\n{startDate}\n{startTime} - {endTime} {dayOffset}\n{service}
    |{startDate};{route}\n{startTime};{duration};{endTime}\n{service}
    |{kindOrigin};{startDate};{Depart} {startTime};{digit};{kindService}\n{kindDestination};{endDate};{Arrive} {endTime};{digit}
    |{startDate};{kindOrigin};{startTime};{kindService}\n{endDate};{kindDestination};{endTime}`,
  rowLeg: `{kindService};{startDate};{kindOrigin};{startTime};{kindDestination};{endTime} {dayOffset}
    |{startDate};{service};{route};{startTime};{endTime}
    |{startDate};{startTime};{kindOrigin};{endTime};{kindDestination};{service}
    |{kindOrigin};{kindDestination};{kindService};{startTime} {startDate};{endTime} {endDate};{beforeStartTime?}
    |{service};{route};{startDate};{startTime}~{endTime}
    |{service};{startDate};{kindOrigin} {startTime}~{kindDestination} {endTime}
    |{route};{startTime} - {endTime};{startDate};{service}
    |{kindService};{kindOrigin};{kindDestination};{startDate} {startTime};{endDate} {endTime};{duration?}
    |{service};{startDate};{startTime};{route}`,
  sentenceLeg: `{your} {kindVehicle} {kindService} {from} {kindOrigin} {to} {kindDestination} {on} {startDate} {at} {startTime} {confirmed}.
    |{service} {Depart} {kindOrigin} {on} {startDate} {at} {startTime} {and} {Arrive} {inCity} {kindDestination} {at} {endTime}.
    |{Depart} {from} {kindOrigin} {at} {startTime} {on} {startDate}, {Arrive} {kindDestination} {at} {endTime} {on} {endDate} ({service}).
    |{kindVehicle} {route}, {startDate} {startTime}, {kindService}.`,
};
