import type { Grammar } from './Grammar';

export const STAY_RULES: Grammar = {
  hotelName: `{word} {word} {city}|{words} {city} {words}|Hotel {words}|Hotel {words}|{words} Hotel|The {word} Hotel {city}|{word} Hostel|{word} Inn {city}|{word} Resort & {word}|The {words}|{words}|{word} {city} {word}|Casa {word}|{word} Suites by {word}|Hôtel de la {word}|Pension {word}|B&B {word}|{word} Guesthouse|Villa {word}|{word} Apartments|{words} loft in {word}|{word} Inn & Suites {city} Airport|Hotel {word} am {word}|{word} Hotel {city}-{word}|Pousada do {word}|{word} Plaza {city}|{word} {word} {word} the {word} {word}|{word} Lodge at {words}|The Old {word}|{word} Gate Hotel|{word} Inn {words} {word} by {word}|{word} {city} {word} Square|{word} {city} ({words})|{words} {filler} {words}|{words} {Room} {inCity} {city}|{word} {keyword} Hotel {word}|{word} {threeDigits} {words}`,
  hotelMessage: `{opening}\n{stayIntroduction}\n{stayFields!}\n{footer}
    |{opening}\n{stayIntroduction?}\n{codeSection}\n{titleSection}\n{stayDates}\n{stayExtra*}{footer}
    |{opening}\n{staySections!}\n{footer}
    |{opening}\n{staySections!}\n{stayNote?}\n{footer}
    |{title}\n{contactSection}\n{heading?}\n{stayFields!}\n{footer}
    |{heading?}\n{title}\n{words}\n{stayDates}\n{People}={digit}\n{codeSection}
    |{title};{address}\nMr\n{person}\n{anyAddress}\n{timestamp}\n{greetingLine}\n{stayFields!}\n{stayNote?}
    |{opening}\n{your?} {Booking} {code?} {in} {title} {confirmed?}\n{stayFields!}\n{footer}
    |{title} - {heading}\n{stayFields!}\n{stayNote?}
    |{greetingLine}\n{heading}\n{stayFields!}\n{signature}\n{title}\n{contactSection}
    |{greetingLine?} {staySentence} {codeLine?} {stayTimes?}`,
  staySections: '{titleSection}\n{codeSection}\n{stayDates}\n{stayExtra*}\n{extraLine?}',
  stayFields: '{codeSection}\n{stayDates}\n{stayExtra*}\n{extraLine?}\n{contactSection?}',
  titleSection:
    '{title}\n{contactSection}|{title}\n{contactSection}|{Hotel}={title}\n{contactSection}|{Hotel}={title}|{title}, {city}|{title}, {address}|{your} {words};{title}\n{contactSection}|{words};{title}\n{contactSection}|{words}\n{title}',
  stayExtra:
    '{Guest}={person}|{Room}={words}|{words} {Room}|{digit} {Nights}, {digit} {People}|{Nights}={digit}|{digit} {Room}, {digit} {Nights}|{People}={digit}|{Total}={price}|{Room}|Payment={word} at hotel|{unrelatedStartDate};{words};{price}\n{finalDate};{words};{price}',
  stayDates: `{startDate}\n{endDate}\n{digit} {Nights}
    |{CheckIn}={startDate} {startTime} -\n{CheckOut}={endDate} - {endTime}
    |{CheckIn}={startDate}\n{CheckOut}={endDate}\n{stayTimes?}
    |{CheckIn}={startDate};{CheckOut}={endDate}
    |{CheckIn}={startDate} ({since} {startTime})\n{CheckOut}={endDate} ({by} {endTime})
    |{CheckIn}={startDate};{since} {startTime}\n{CheckOut}={endDate};{by} {endTime}
    |{CheckIn}={startDate};{startTime}\n{CheckOut}={endDate};{endTime}
    |{CheckIn}={startDate} {at} {startTime}\n{CheckOut}={endDate} {at} {endTime}
    |{CheckIn}={startDate} ({startTime} - {afterStartTime})\n{CheckOut}={endDate} ({beforeEndTime} - {endTime})
    |{CheckIn}={startDate};{startTime} - {afterStartTime}\n{CheckOut}={endDate};{by} {endTime}
    |{CheckIn}={startDate}, {from} {startTime} {until} {afterStartTime}\n{CheckOut}={endDate}, {from} {beforeEndTime} {until} {endTime}
    |{CheckIn}={startTime};{startDate}\n{CheckOut}={endTime};{endDate}
    |{CheckIn};{CheckOut}\n{startDate};{endDate}\n{startTime};{endTime}
    |{CheckIn};{CheckOut}\n{startDate};{endDate}\n{since} {startTime};{by} {endTime}
    |{CheckIn};{CheckOut};{Nights}\n{startDate};{endDate};{digit}
    |{startDate}\n{CheckIn} {since} {startTime}\n{endDate}\n{CheckOut} {by} {endTime}
    |{startDate} - {endDate}\n{digit} {Nights}\n{stayTimes?}
    |{Date}={startDate} {until} {endDate} ({digit} {Nights})\n{stayTimes?}
    |{CheckIn} {since} {startTime}\n{startDate}\n{CheckOut} {by} {endTime}\n{endDate}
    |{From}={startDate}\n{until}={endDate}\n{Room}
    |{CheckIn}={startDate}\n{Nights}: {digit}`,
  stayTimes:
    '{Room} {clause} {since} {startTime} {and} {clause} {by} {endTime}.|{CheckIn}={startTime} - {afterStartTime}\n{CheckOut}={beforeEndTime} - {endTime}|{CheckIn} {since} {startTime}, {CheckOut} {by} {endTime}.|{CheckIn}={startTime}\n{CheckOut}={endTime}|Check-in {is} {since} {startTime} {and} check-out {is} {at} {endTime}.|Check-in {Time}={startTime}\nCheck-out {Time}={endTime}|Check-in {since} {startTime}.|Check-out {by} {endTime}.',
  staySentence:
    '{your} {Booking} {in} {title} {from} {startDate} {until} {endDate} {confirmed}.|{clause} {Room} {confirmed} {clause?} {from} {startDate} {until} {endDate}. {clause}.\n{signature}\n{title}\n|{title}: {Room} {confirmed}, {startDate} - {endDate}.|{your} {Room} {in} {title} {confirmed} {for} {digit} {Nights}, {CheckIn} {on} {startDate}, {CheckOut} {on} {endDate}.|{stayIntroduction} {CheckIn} {startDate}, {CheckOut} {endDate}.',
  stayIntroduction: [
    `Your booking at {title} is confirmed.|Thank you for choosing {title}.|We look forward to welcoming you to {title} on {startDate}.|{title} is expecting you on {startDate}|Your stay at {title}|Your reservation at {title} in {city} has been confirmed|You're staying at {title}!|Reservation confirmed - {title}|Booking confirmation for {title}|You're going to {city}!\n{title}\nHosted by {word}|Your booking in {city} is confirmed.\n{title}|Thank you for booking with {title}, {word}!|We are pleased to confirm your stay at the {title}.|Welcome to {title}|You're booked at {title}|Reservation confirmation #{code} for {title}|Your reservation {code} at {title}|Your trip to {city}\n{title}`,
    'Ihre Buchung im {title} ist bestätigt.|Vielen Dank, dass Sie sich für das {title} entschieden haben.|Wir freuen uns auf Ihren Aufenthalt im {title}.|Wir freuen uns, Sie im {title} zu {word}.|{title} erwartet Sie am {startDate}',
    "Votre réservation à l'{title} est confirmée.|Merci d'avoir choisi {title}.|Votre séjour à {title}|{title} vous attend le {startDate}",
    'Tu reserva en {title} está confirmada.|Gracias por elegir {title}.|Su estancia en el {title}|{title} te espera el {startDate}',
    'La tua prenotazione presso {title} è confermata.|Grazie per aver scelto {title}.|Il tuo soggiorno a {title}',
    'A sua reserva no {title} está confirmada.|Obrigado por escolher o {title}.|A sua estadia em {title}',
    'Je boeking bij {title} is bevestigd.|Bedankt dat je voor {title} hebt gekozen.|Uw verblijf in {title}',
  ],
  stayNote: [
    'Breakfast is served from {anyTime} to {anyTime} in the restaurant.|Reception is open {anyTime} - {anyTime}.|If you arrive after {anyTime}, please inform {title} in advance.|Late check-out until {anyTime} costs {price}.|The airport shuttle and the train station are nearby. Car parking is available.|Quiet hours: {anyTime} - {anyTime}|Rate for {unrelatedStartDate};{price}|Cancellation cost\nfrom {deadlineDate} {anyTime}: {price}',
    'Frühstück von {anyTime} bis {anyTime}.|Die Rezeption ist bis {anyTime} besetzt.',
    'Petit déjeuner de {anyTime} à {anyTime}.|La réception ferme à {anyTime}.',
    'Desayuno de {anyTime} a {anyTime}.|La recepción cierra a las {anyTime}.',
    'Colazione dalle {anyTime} alle {anyTime}.',
    'A receção encerra às {anyTime}.',
    'Ontbijt van {anyTime} tot {anyTime}.',
  ],
  signature: [
    'Kind regards,|Sincerely,\n{person}|See you soon!',
    'Mit freundlichen Grüßen',
    'Cordialement,',
    'Saludos,',
    'Cordiali saluti,',
    'Cumprimentos,',
    'Met vriendelijke groet,',
  ],
};
