import type { Grammar } from './Grammar';

/** Layouts that flights, trains, buses and ferries share. */
export const JOURNEY_RULES: Grammar = {
  legs: '{legSection+}',
  legSummary: `{direction}={startDate} {at?} {startTime}|{startDate};{startTime};{kindService};{route}|{route};{startDate};{startTime}~{endTime}
    |{direction?} {route};{startDate}|{kindService};{route};{Seat} {twoDigits}A|{route}\n{Depart} {on} {startDate} {at} {startTime}`,
  journeyMessage: `{opening}\n{kindHeading}\n{legSummary+}\n{journeyFields!}\n{footerLine?}\n{legs}\n{footer}
    |{kindHeading}: {route?} {startDate} {at?} {startTime}\n{greetingLine?}\n{journeyCodes}\n{legs}\n{footer}
    |{opening}\n{journeyCodes}\n{legs}\n{passengerLine}\n{legSummary+}\n{footer}
    |{opening}\n{kindHeading?}\n{journeyCodes}\n{passengerLine?}\n{journeySummary}\n{tableHeader}\n{legs}\n{kindExtra*}{footer}
    |{opening}\n{kindHeading}\n{journeySummary}\n{tableHeader}\n{legs}\n{journeyFields!}\n{footer}
    |{kindHeading}\n{journeyFields!}\n{tableHeader}\n{legs}\n{footer}
    |{kindHeading?}\n{journeyCodes}\n{legs}\n{kindExtra?}
    |{greetingLine?} {journeyCodes}\n{legs}
    |{kindHeading}\n{journeyCodes}\n{Date}={pastDate}\n{passengerLine}\n{legs}\n{kindExtra*}`,
  journeyCodes:
    '{codeSection}|{codeSection}|{codeSection}|{Locator}={code}|Confirmation={code} ({word} Airlines)\nBooking ID={orderNumber}|{kindCodes}|{codeSection}',
  journeyFields: '{journeyCodes}\n{passengerLine}\n{extraLine?}\n{kindExtra?}',
  passengerLine:
    '{Passenger}={person}|{Passenger}={person};{Seat} {twoDigits}A|{person};{digit} {People}',
  journeySummary:
    '|||||{Route}|{route}|{Route}={route}\n{unrelatedStartDate} - {finalDate}|{your} {kindVehicle} {to} {city} {on} {startDate} {confirmed}|{condition}|{timestamp}',
  tableHeader:
    '|||||{From};{To};{kindVehicle};{Depart};{Arrive}|{Date};{kindVehicle};{Depart};{Arrive};{Class}|{words};{Date};{Time};{words}|{word};{Date};{Time};{Booking}',
  route: '{kindOrigin}~{kindDestination}',
  service: '{kindService}|{kindVehicle} {kindService}|{kindVehicle}={kindService}',
  legSection: '{legHeading}\n{leg}\n{legExtra?}\n{legNote?}',
  legHeading:
    '|||{direction}|{direction}|{kindVehicle} {legNumber}|{direction}={route}|{direction} {on} {startDate}|{startDate}',
  legExtra: '{kindExtra}|{kindExtra}|{Class}={word}|{Seat}={twoDigits}C|{words}',
  legNote:
    '{Duration}={duration}|{Duration}={duration}|{Boarding}={beforeStartTime}|{Boarding}={beforeStartTime} {unrelatedStartDate}|{Layover}={duration}|{duration} {Layover} {words?}|{Layover} {inCity} {city}|{Validity}={unrelatedStartDate}|{kindExtra}|{extraLine}|{Boarding} {between} {beforeStartTime} {and} {beforeStartTime}|{condition}',
  duration:
    '{digit}h {twoDigits}m|0{digit}:{twoDigits}|{digit}h{twoDigits}|{digit}:{twoDigits} h|{digit}h',
  leg: '{labelledLeg}|{labelledLeg}|{stackedLeg}|{stackedLeg}|{rowLeg}|{rowLeg}|{sentenceLeg}|{tableLeg}|{tableLeg}|{stackedLeg}|{freeLeg}|{freeLeg}|{freeLeg}',
  tableLeg: `{startDate} {clause?}\n{service}\t{kindOrigin}\t{kindDestination}\t{legText}\n{legText}\n{Duration}\t{Depart}\t{Arrive}\t{words}\n{duration}\t{startTime}\t{endTime}
    |{kindService}, {route}, {startDate}, {startTime}-{endTime}.
    |{startDate}, {kindService}, {route}, {startTime}-{endTime}. {clause}
    |{Date}\t{Station}\t{Arrive}\t{Depart}\t{Seat}\n{startDate}\t{kindOrigin}\t\t{startTime}\t{twoDigits}\n{endDate}\t{kindDestination}\t{endTime}
    |{startDate};{Depart};{Arrive}\n{kindService}\n{words};{kindOrigin}\n{startTime};{kindDestination}\n{endTime}\n{endDate?}
    |{service}\n{Depart}\n{kindOrigin} {startTime}\n{words}\n{Arrive}\n{kindDestination} {endTime}\n{startDate}
    |{kindOrigin};{kindDestination}\n{kindVehicle}\t{Date}\t{Boarding}\n{kindService}\t{startDate}\t{beforeStartTime}\n{Passenger}\t{Seat}\n{person}\t{twoDigits}A
    |^{kindVehicle}\t{From}\t{To}\t{Depart}\t{Arrive}\t{Boarding}^\n{kindService}\t{kindOrigin}\t{kindDestination}\t{startTime} {startDate}\t{endTime} {endDate}\t{beforeStartTime}
    |^{Date};{From};{Depart};{kindVehicle};{Boarding};{To};{Arrive}^\n{startDate};{kindOrigin};{startTime};{kindService};{beforeStartTime};{kindDestination};{endTime}
    |^{From};{To};{kindVehicle};{Depart};{Arrive};{Boarding}^\n{kindOrigin};{kindDestination};{kindService};{startTime}\n{startDate};{endTime}\n{endDate};{beforeStartTime}
    |^{kindVehicle};{Date};{Route};{Depart};{Arrive};{Duration}^\n{kindService};{startDate};{route};{startTime};{endTime};{duration}
    |^{Route};{Depart};{Arrive};{kindVehicle}^\n{route};{startDate} {startTime};{endDate} {endTime};{kindService}
    |{route}\n{Date};{Boarding};{Depart};{kindVehicle}\n{startDate};{beforeStartTime};{startTime};{kindService}
    |{route}\n{kindVehicle};{Date};{Depart};{Boarding};{Seat}\n{kindService};{startDate};{startTime};{beforeStartTime};{twoDigits}A
    |{kindVehicle};{Boarding};{Depart}\n{kindService};{unrelatedStartDate};{startDate};{kindOrigin}\n{word};{beforeStartTime};{startTime}\n{Seat};{Arrive}\n{twoDigits}A;{endDate};{kindDestination}\n{endTime}`,
  labelledLeg: `{TravelDate}={startDate}\n{From}={kindOrigin} ({startTime})\n{To}={kindDestination} ({endTime})\n{service?}
    |{service}\n{Depart}={kindOrigin}\n{Date}={startDate}\n{Time}={startTime}\n{Arrive}={kindDestination}\n{Date}={endDate}\n{Time}={endTime}
    |{service}\n{Depart}={kindOrigin} ({Time}: {startTime} - {startDate})\n{Arrive}={kindDestination} ({Time}: {endTime} - {endDate})
    |{route}\n{startDate};{Boarding} {beforeStartTime};{Depart} {startTime}\n{endDate};{Arrive} {endTime}
    |{service}\n{From}={kindOrigin}\n{To}={kindDestination}\n{TravelDate}={startDate}\n{Depart}={startTime}\n{Arrive}={endTime} {dayOffset}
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
  stackedLeg: `{route}\n{service};{startDate}\n{beforeStartTime} {Boarding}\n{startTime} {Depart}\n{endTime} {Arrive}
    |{startDate}\n{startTime};{kindOrigin}\n{service}\n{Boarding}={beforeStartTime}\n{endTime};{kindDestination}
    |{startDate}\n{startTime};{kindOrigin}\n{service}\n{legExtra}\n{condition?}\n{endTime};{kindDestination}
    |{kindService} {route}\n{startDate};{startTime}
    |{startDate}\n{startTime};{kindOrigin}\n{endTime} {dayOffset};{kindDestination}\n{service}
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
  rowLeg: `{startDate}\n{kindOrigin} ({startTime})~{kindDestination} ({endTime})\n{service?}
    |{service};{kindOrigin} ({startDate} {startTime});{kindDestination} ({endDate} {endTime})
    |{TravelDate}={startDate}\n{kindOrigin} ({startTime}) → {kindService} → {kindDestination} ({endTime})
    |{startDate};{service}\n{kindOrigin} {startTime} {Depart}~{kindDestination} {endTime} {Arrive}
    |{startDate};{kindService};{route} ({startTime} {Depart})
    |{legNumber} {kindService} {word} {startDate} {kindOrigin} {kindDestination} {words?} {startTime} {endTime} {endDate?}
    |{kindOrigin};{kindService};{word};{startDate};{startTime};OK;{anyCode};{unrelatedStartDate};{finalDate}\n{kindDestination};{Arrive} {Time}={endTime};{Arrive} {Date}={endDate}
    |{startDate};{startTime};{kindOrigin};{kindDestination};{endDate};{endTime};{digit}\n{service}
    |{startDate};{kindService};{kindOrigin} {startTime};{kindDestination} {endTime} ({endDate});{words?}
    |{startDate}\n{kindService};{kindOrigin} {Depart} {startTime};{kindDestination} {Arrive} {endTime}
    |{startTime};{startDate};{kindOrigin}\n{service}\n{endTime};{endDate};{kindDestination}
    |{kindOrigin};{startDate};{Depart?} {startTime};{service}\n{legExtra?}\n{kindDestination};{endDate};{Arrive?} {endTime}
    |{startDate};{startTime};{route};{endDate};{endTime}\n{service}
    |{kindService};{startDate};{kindOrigin};{startTime};{kindDestination};{endTime} {dayOffset}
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
