import type { Grammar } from './Grammar';

export const VISIT_RULES: Grammar = {
  visitDate: `{Date}={startDate}\n{Time}={startTime}|{Date}={startDate};{Time}={startTime}|{startDate} {at} {startTime}|{startDate};{startTime}|{startDate};{startTime}|{Date}={startDate}, {startTime}|{startTime};{startDate}|{startDate};{startTime} - {endTime}|{Date} & {Time}={startDate} {startTime}|{Date};{Time};{People}\n{startDate};{startTime};{digit}|{startDate} {from} {startTime} {until} {endTime}`,

  restaurantName: `{words}|{words}|{word}|The {words}|Restaurant {word}|{words} Restaurant|Trattoria da {word}|Le {word} {word}|La {word}|Casa {word}|{word} & {word}|{word}'s {word}|Café {word}|{word} Grill|{word} Kitchen {city}|El {word} de {word}|Osteria {word}|{word} - {word}|De {word}|The {word} Room|{word} Table|Old {word}`,
  restaurantMessage: `{opening}\n{tableIntroduction}\n{tableFields!}\n{tableNote?}\n{footer}
    |{opening}\n{restaurantTitle}\n{tableFields!}\n{tableNote?}\n{footer}
    |{opening}\n{tableIntroduction?}\n{title}\n{partyLine};{visitDate}\n{codeSection}\n{title?}\n{contactSection}\n{tableNote?}
    |{title}\n{heading}\n{tableFields!}\n{tableNote?}
    |{greetingLine}\n{heading}\n{tableFields!}\n{tableNote?}\n{signature}\n{title}\n{contactSection}
    |{greetingLine?} {tableSentence} {codeLine?} {tableNote?}
    |{opening}\n{tableSentence}\n{contactSection}\n{footer}`,
  restaurantTitle: '{Restaurant}={title}|{title}|{title}\n{contactSection}',
  tableFields: '{visitDate}\n{partyLine}\n{codeSection}\n{guestLine?}\n{contactSection?}',
  guestLine: '{Guest}={person}',
  partyLine:
    '{Table} {digit}|{digit} {People}|{People}={digit}|{Table} {digit} {People}|{Table} {digit} {for} {words}',
  tableSentence: `{your} {Booking} {in} {title} {for} {digit} {People} {on} {startDate} {at} {startTime} {confirmed}.
    |{your} {Booking} {in} {title} {confirmed}: {startDate} {at} {startTime}, {digit} {People}.
    |{Table} {digit} {in} {title} {on} {startDate} {at} {startTime}.
    |{title}: {Table} {digit}, {startDate}, {startTime}.
    |{Table} {digit} {on} {startDate} {at} {startTime}.
    |{Table} {digit} {at} {startTime} {on} {startDate} {in} {title}, {address}.`,
  tableIntroduction: [
    `Your table at {title} is booked|Your reservation at {title} is confirmed.|Thanks for booking with {title}!|We look forward to seeing you at {title}.|Reservation confirmed for {title}|You're booked at {title}|{title} has confirmed your booking|Thank you for choosing {title}.|Booking confirmation - {title}`,
    'Ihr Tisch im {title} ist reserviert.|Vielen Dank für Ihre Reservierung bei {title}.',
    'Votre table chez {title} est réservée.|Votre réservation au restaurant {title} est confirmée.',
    'Tu mesa en {title} está reservada.|Te esperamos en {title}.',
    'Il tuo tavolo da {title} è confermato.|Ti aspettiamo al ristorante {title}.',
    'A sua mesa no {title} está reservada.|Reserva confirmada no restaurante {title}',
    'Je tafel bij {title} is gereserveerd.|Bedankt voor je reservering bij {title}.',
  ],
  tableNote: [
    'We hold your table for 15 minutes.|Your table is yours until {endTime}.|Your table is reserved from {startTime} to {endTime}.|The kitchen closes at {anyTime}.|Tell the restaurant about allergies or dietary needs.|See menu;Get directions|Opening hours: {anyTime} - {anyTime}|We need the table back by {endTime}.',
    'Wir halten Ihren Tisch 15 Minuten frei.|Öffnungszeiten: {anyTime} - {anyTime}',
    'Votre table est gardée 15 minutes.|Voir le menu',
    'Mantenemos la mesa 15 minutos.',
    'Il tavolo resta riservato per 15 minuti.',
    'Guardamos a mesa por 15 minutos.',
    'We houden je tafel 15 minuten vast.',
  ],

  eventName:
    '{words}|{words}|{word} {word}|The {words}|{words} Tour|{word} Festival|{word} Museum|{word} & the {word}|{word} - {words}|{word} of the {word}|{city} {word} Tour|{word} in Concert|{words} Night|Open {words}|The Last {word}|{words} Day Trip|{words} Class|{words} {filler} {words}|{word} {keyword} {words}',
  venueName:
    '{word} Arena|The {word} Theatre|{words} Hall|{words}|Teatro {word}|{word} Stadium|{word} Cinema',
  eventMessage:
    '{heading}\n{Order}={orderNumber}\n{title}\n{eventDate}\n{venueLine?}\n{digit} x {Ticket} {price}\nDelivery={Ticket}\n{footer}|{your} {Ticket}\n{title}\n{admissionLine}\nOrder total={price}\n{eventDate}\n{address}\n{Order} {orderNumber} - {pastDate}\n{footer}|{opening}\n{eventTitle}\n{eventFields!}\n{footer}|{eventTitle}\n{eventDate}\n{venueLine}\n{admissionLine}\n{codeSection}\n{footer}|{opening}\n{codeSection}\n{eventTitle}\n{venueLine}\n{eventDate}\n{admissionLine}\n{footer}',
  eventTitle:
    "{Event}={title}|{your} {Ticket} {for} {title}|{title}|{your} {Ticket}\n{title}|You're going to {title}|{heading} {for} {title} {in} {venueName}|{heading}: {title}",
  eventFields:
    '{eventDate}\n{venueLine}\n{admissionLine}\n{codeSection}\n{guestLine?}\n{extraLine?}',
  eventDate:
    '{visitDate}|{visitDate}|{visitDate}\n{Doors}={beforeStartTime}|{startDate}\n{Doors}={beforeStartTime};{Time}={startTime}|{Date}={startDate}|{startDate} - {finalDate}',
  venueLine:
    '{Venue}={venueName}\n{contactSection}|{venueName}, {city}|{venueName}\n{address}|{Venue}={address}',
  admissionLine:
    '{digit} x {Admission}|{Admission} {digit}, {Seat} {twoDigits}|{Ticket}={digit} {Admission}|{digit} {Ticket};{price}|{digit} x {Ticket}|{digit} {People}\n{clause} {Event} {clause}.|{Ticket}={digit} x {People} {price}|{Ticket} delivery={words}\n{Admission}',
};
