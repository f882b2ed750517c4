import type { Grammar } from './Grammar';

/** Parts that any confirmation can have, and the text around them that must be ignored. */
export const COMMON_RULES: Grammar = {
  person: '{word} {word}|{word}|Mr {word} {word}|{word}/{word} MS|{word} de {word}',
  brand: '{word}|{word}.com|{word} {word}|{word} Travel',
  email: '{word}@{word}.example',
  price:
    '€ {threeDigits}.{twoDigits}|{twoDigits},{twoDigits} €|${threeDigits}|EUR {threeDigits}.00|£{twoDigits}.50|{threeDigits}.{twoDigits} USD|1{digit}.{twoDigits}|{digit}.{twoDigits}|{fourDigits}',
  street:
    '{twoDigits} {word} Street|{threeDigits} {word} Road|{digit} {word} Avenue|{word}straße {twoDigits}|{twoDigits} rue de {word}|Calle {word} {twoDigits}|Via {word}, {digit}|Rua de {word} {threeDigits}|{word}straat {twoDigits}|{word} {twoDigits}',
  anyAddress:
    '{street}, {fourDigits} {city}|{street}, {city}|{street}\n{fourDigits}{digit} {city}|{street}, {city}, {fourDigits}{digit}, {word}|{street}',
  anyPhone:
    '+44 20 7946 0{threeDigits}|+1 202-555-01{twoDigits}|+49 30 23125{threeDigits}|+33 1 99 00 {twoDigits} {twoDigits}|+351210000{threeDigits}|020 7946 0{threeDigits}|(202) 555-01{twoDigits}',
  codeLine:
    '{Code}={code}|{Code}={code}|{Code}={code}|{Code}: {code}|{Code} {code}|{Code}={code};{OtherCode}={anyCode}|{your} {Code} {is} {code}.|{your} {Code} {is}: {code}|{Booking} #{code}|{your} {Booking} {code} {confirmed}|{Code}={code} ({words})|{Code}={code};{Issued}={pastDate}|{heading} ({code})|{heading} - {code}|{Code}: {code}. {sentence}|{Code} {code} {words}|{Code} {code} {Code} {code}|{words} {for} {your} {Booking} ({code})',
  codeSection:
    '{codeLine}|{codeLine}|{codeLine}|{codeLine}|{codeLine}\n{Order}={orderNumber}|{Order}={orderNumber}\n{codeLine}|{Order}={orderNumber}|{codeTable}|',
  codeTable: `{OtherCode}\t{Code}\t{Date}\n{anyCode}\t{code}\t{pastDate}
    |{Seat}\t{keyword}\t{word}\t{Code}\n{twoDigits}B\t{words}\t{twoDigits}\t{code}
    |{Code}\t{OtherCode}\n{code}\t{anyCode}
    |{Guest}\t{Code}\t{Total}\n{person}\t{code}\t{price}
    |{Code}\t{Issued}\t{words}\n{code}\t{pastDate} {anyTime?}\t{words}
    |{Guest}\t{Order}\t{Code}\n{person}\t{orderNumber}\t{code}`,
  clause:
    '{filler} {word} {filler} {words}|{words} {filler} {filler} {word}|{filler} {keyword} {filler} {word}|{keyword} {filler} {words}',
  timeRange:
    '{anyTime} - {anyTime}|{anyTime}-{anyTime}|{from} {anyTime} {until} {anyTime}|{between} {anyTime} {and} {anyTime}',
  openingHours:
    '{Hours}={weekdays?} {timeRange}|{Hours}\n{weekdays} {timeRange};{weekdays} {timeRange}|{words} {weekdays} {timeRange}|{anyPhone} ({weekdays} {timeRange})|{clause} {weekdays} {timeRange}.',
  timestamp:
    '{Issued}={pastDate} {at?} {anyTime}|{words?} {pastDate} {anyTime}|{clause} {on} {pastDate} {at} {anyTime} {clause?}.|{OtherCode} {anyCode};{pastDate};{anyTime}|{city}, {pastDate}|{pastDate}|{Issued};{words};{Total}\n{pastDate} {anyTime};{word};{price}',
  condition:
    '{clause} {timeRange}.|{clause} {by} {anyTime} {clause}.|{clause} {since} {anyTime}.|{clause} {by} {anyTime} {on} {deadlineDate}.|{clause} {by} {deadlineDate} {anyTime?} {clause?}.|{clause} {since} {anyDate}.|{clause} {and} {clause}.|{Validity}={unrelatedStartDate} {firstTime?} {until} {finalDate} {lastTime}',
  firstTime: '00:00',
  lastTime: '23:59|03:00|10:00|',
  contactSection:
    '{Address}={address}\n{Phone}={phone}|{address}\n{Phone}: {phone}|{address}|{Address}={address}|{address};{phone}|{address}\n{phone}\n{email}|',
  greetingLine: [
    'Dear {person},|Hi {word},|Hello {person}|Thanks, {word}!|Good news, {word}|All set, {person}.',
    'Sehr geehrte Frau {word},|Hallo {word},|Guten Tag {person},',
    'Bonjour {person},|Chère Madame {word},',
    'Hola {word},|Estimado Sr. {word}:',
    'Gentile {person},|Ciao {word},',
    'Olá {word},|Prezado {person},',
    'Beste {person},|Hoi {word},',
  ],
  heading: [
    'Booking confirmation|Reservation confirmed|Your booking is confirmed|Thank you for your booking|Booking details|Your reservation|Confirmation|Thanks for booking with {brand}|Your receipt|Reservation reminder|Order confirmation|Your booking has been cancelled|Cancellation confirmation|Your booking has changed',
    'Buchungsbestätigung|Vielen Dank für Ihre Buchung|Ihre Reservierung|Buchungsdetails|Ihre Buchung wurde storniert',
    'Confirmation de réservation|Merci pour votre réservation|Votre réservation est confirmée',
    'Confirmación de reserva|Gracias por tu reserva|Detalles de la reserva',
    'Conferma di prenotazione|Grazie per la prenotazione|Dettagli della prenotazione',
    'Confirmação de reserva|Obrigado pela sua reserva|Detalhes da reserva',
    'Boekingsbevestiging|Bedankt voor je reservering|Je boeking is bevestigd',
  ],
  mailHeader: [
    '---------- Forwarded message ---------\nFrom: {brand} <{email}>\nDate: {pastDate} at {anyTime}\nSubject: {heading}\nTo: {person} <{email}>|On {pastDate} at {anyTime}, {brand} <{email}> wrote:|From: {email}\nSent: {pastDate} {anyTime}\nTo: {email}\nSubject: {heading} {code}|Subject: {heading}\nFrom: {email}\nDate: {pastDate} {anyTime}',
    'Von: {brand} <{email}>\nGesendet: {pastDate} {anyTime}\nAn: {email}\nBetreff: {heading}',
    'De : {brand} <{email}>\nDate : {pastDate} à {anyTime}\nObjet : {heading}',
    'De: {brand} <{email}>\nFecha: {pastDate}, {anyTime}\nAsunto: {heading}',
    'Da: {brand} <{email}>\nData: {pastDate} {anyTime}\nOggetto: {heading}',
    'De: {brand} <{email}>\nEnviado: {pastDate} {anyTime}\nAssunto: {heading}',
    'Van: {brand} <{email}>\nDatum: {pastDate} om {anyTime}\nOnderwerp: {heading}',
  ],
  opening:
    '{heading}|{brand}\n{heading}|{greetingLine}\n{heading}|{mailHeader}\n{greetingLine?}|{brand} - {heading}\n{greetingLine}\n{sentence}|{sentence}\n{heading}|{heading}\n{Issued}={pastDate}|{words}\n{greetingLine}|{heading}\n{timestamp}|{timestamp}\n{brand}|{heading}\n{condition}|',
  sentence: [
    `Please keep this confirmation for your records.|You can view or change your booking online at any time.|Quote your booking reference whenever you contact us.|Free cancellation until {deadlineDate} {anyTime}.|If you cancel after {anyTime} on {deadlineDate}, the full amount is charged.|Our customer service is open from {anyTime} to {anyTime}, call {anyPhone}.|This message was generated automatically, please do not reply.|The balance of {price} is due on {deadlineDate}.|Have your confirmation number handy.|Your booking {words} {words}.|Show this code {word} {word} at the {word}.|Booking {word}|Manage booking|Download the app|Terms and conditions|Need help? {anyPhone}|Add to calendar|Your card was charged on {pastDate}.|The {words} is {word} in the {words} for {words}.|Changes are possible before {deadlineDate}.|Reservation {word} {words}|Read about {words} at {brand}|Status: Confirmed|Booking status: {word}`,
    `Bitte bewahren Sie diese Bestätigung gut auf.|Kostenlose Stornierung bis {deadlineDate}, {anyTime}.|Unser Kundenservice ist von {anyTime} bis {anyTime} erreichbar: {anyPhone}|Halten Sie Ihre Buchungsnummer bereit.|Buchung bearbeiten|Die Buchung erfolgte am {pastDate} um {anyTime}.|Die {words} ist im {words} für {word}.`,
    `Merci de conserver cette confirmation.|Annulation gratuite jusqu'au {deadlineDate} à {anyTime}.|Service client ouvert de {anyTime} à {anyTime} : {anyPhone}|Gérer ma réservation|Votre réservation {words} le {words}.|La {words} est {word} au {words}.`,
    `Conserva esta confirmación.|Cancelación gratuita hasta el {deadlineDate} a las {anyTime}.|Atención al cliente de {anyTime} a {anyTime}: {anyPhone}|Gestionar reserva|La reserva {words} en el {words}.`,
    `Conserva questa conferma.|Cancellazione gratuita entro il {deadlineDate} alle {anyTime}.|Assistenza clienti dalle {anyTime} alle {anyTime}: {anyPhone}|Gestisci la prenotazione|La prenotazione {words} al {words}.`,
    `Guarde esta confirmação.|Cancelamento gratuito até {deadlineDate} às {anyTime}.|Apoio ao cliente das {anyTime} às {anyTime}: {anyPhone}|Gerir reserva|A reserva {words} no {words}.`,
    `Bewaar deze bevestiging goed.|Gratis annuleren tot {deadlineDate} om {anyTime}.|Onze klantenservice is geopend van {anyTime} tot {anyTime}: {anyPhone}|Boeking beheren|De {words} is {word} bij het {words}.`,
  ],
  advertisement: [
    'Need a hotel in {city}? Save 15% today|Where to stay in {city}: Hotel {word} from {price} per night|Rent a car from {price} a day|Add flights, hotels and car hire to your trip|Discover tours, restaurants and events in {city}|Book your airport transfer by train or bus|Offer ends {anyDate}. Unsubscribe',
    'Jetzt Hotel oder Mietwagen buchen|Entdecken Sie unsere Angebote',
    'Réservez un hôtel ou une voiture|Découvrez nos offres',
    'Ofertas de hotel y alquiler de coche|Descubre {city}',
    'Offerte per hotel e noleggio auto|Scopri {city}',
    'Ofertas de hotel e aluguer de carro|Descubra {city}',
    'Boek een hotel of huurauto met korting|Ontdek {city}',
  ],
  extraLine:
    '{Total}={price}|{Total}={price}|{OtherCode}={anyCode}|{Issued}={pastDate}|{Issued}={pastDate} {anyTime}|{Validity}={anyDate}|{words}={words}|{words}={price}|{words}={anyCode}|{Mobile}={anyPhone}|E-mail={email}|{words}|{sentence}|{digit} x {words}|{condition}',
  keyword:
    '{Flight}|{Train}|{Bus}|{Hotel}|{Room}|{Car}|{Restaurant}|{Event}|{Venue}|{Airport}|{Station}|{Seat}|{Baggage}|{Ticket}|{Booking}|{Route}|{CheckIn}|{Depart}|{Arrive}|{Return}|{Total}|{Passenger}|{Time}|{Order}|delivery|offers|feedback|help?|card|unsubscribe|meeting|items',
  noise:
    '{words} {for} {your} {keyword} {word} {and} {word} {keyword} {words}.|{words} {keyword} {to} {words} {is} {word}.|{word} {keyword}',
  footerLine:
    '{sentence}|{sentence} {sentence}|{sentence}|{extraLine}|{extraLine}|{extraLine}|{advertisement}|© {fourDigits} {brand} Ltd, {anyAddress}|{brand} GmbH\n{anyAddress}|Registered office: {anyAddress}|{brand} Ltd is registered in {word}, {word} number {anyCode}.|Billing address={anyAddress}|{brand} Team|{words} {Booking}\n{words}|{word} {and} {word}\n{sentence}|{words}\n{sentence}|{noise}|{noise}|{noise}|{openingHours}|{timestamp}|{condition}|{condition}',
  footer:
    '{footerLine*}|{footerLine*}{footerLine*}{footerLine*}|{footerLine*}{advertisement*}{footerLine*}|',
};
