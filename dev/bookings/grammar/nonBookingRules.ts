import type { Grammar } from './Grammar';

/** Texts with dates, codes or travel words that confirm no booking. */
export const NON_BOOKING_RULES: Grammar = {
  noneMessage: `{greetingLine?}\n{unrelatedText}\n{unrelatedLine*}|{brand}\n{unrelatedText}\n{unrelatedLine*}|{unrelatedText}|{unrelatedText}|{greetingLine?}\n{travelPromotion}\n{advertisement*}{unrelatedLine?}|{greetingLine?} {casualText}|{casualText} {casualText}|{unrelatedLine*}`,
  unrelatedLine:
    '{words}|{words} {words}.|{Total}={price}|{OtherCode}={anyCode}|{Date}={anyDate}|{words} {anyDate}|{words} {anyTime}|{brand} Ltd, {anyAddress}|{Phone}={anyPhone}|{signature}\n{person}|{digit} x {words} {price}|{Validity}={anyDate}',
  travelPromotion: [
    `Flights to {city} from {price}! Book by {anyDate} for travel between {anyDate} and {anyDate}. Unsubscribe|Save 20% on hotels this summer. Use promo code {anyCode} before {anyDate}.|How was your stay at Hotel {word}? Leave a review and tell us about your room.|Your miles statement: {fourDigits} points expire on {anyDate}. Member number {anyCode}|Fly from {city} this summer\n{word};{Depart} {anyDate};{Return} {anyDate};from {price}\nOffer ends {anyTime} on {anyDate}. Manage booking;Unsubscribe|How was Hotel {word}?\nYou stayed {pastDate} - {pastDate}. Booking {anyCode}.\n{clause}|Your statement\nMember number {anyCode}\n{pastDate} {anyFlightNumber} {originCode}-{destinationCode} {threeDigits} miles|Price alert: {city} to {word} is now {price}. Book now|Weekend deals: 2 nights from {price} per room|Train tickets on sale from {anyDate}. Discover our offers|Tickets for {words} go on sale {anyDate} at {anyTime}. Subscribe to our newsletter|Still thinking about {city}? Complete your booking and save|Thanks for flying with us. Please take our survey about your flight.`,
    'Flüge nach {city} ab {price}. Jetzt buchen bis {anyDate}! Newsletter abbestellen|Wie war Ihr Aufenthalt? Bewerten Sie das Hotel {word}.',
    "Vols vers {city} dès {price}. Offre valable jusqu'au {anyDate}.|Donnez votre avis sur votre séjour.",
    'Vuelos a {city} desde {price}. Oferta válida hasta el {anyDate}.|Valora tu estancia en el Hotel {word}.',
    'Voli per {city} da {price}. Offerta valida fino al {anyDate}.|Lascia una recensione sul tuo soggiorno.',
    'Voos para {city} desde {price}. Oferta válida até {anyDate}.|Avalie a sua estadia.',
    'Vluchten naar {city} vanaf {price}. Aanbieding geldig tot {anyDate}.|Beoordeel je verblijf.',
  ],
  unrelatedText: [
    `Your order {anyCode} has shipped. Delivery is expected on {anyDate} between {anyTime} and {anyTime}.\nTracking number={anyCode}|Order confirmation\nOrder number={anyCode}\nOrder date={pastDate}\nItem={words}\nShipping address={anyAddress}\nArrives {anyDate}|Invoice {anyCode}\nDate={pastDate}\nAmount due={price}\nDue date={anyDate}|Your dentist appointment is confirmed for {anyDate} at {anyTime}. Reference {anyCode}|Team meeting on {anyDate}, {anyTime} - {anyTime}, room {digit}. Agenda: {words}|Your verification code is {anyCode}. It expires in 10 minutes.|Your subscription renews on {anyDate} for {price}.|We received your payment of {price} on {pastDate}. Confirmation number={anyCode}|Your parcel is ready for pick-up until {anyDate}. Code {anyCode}|Your account statement for {pastDate} - {anyDate} is ready.|Order confirmation {anyCode}\nArriving={anyDate} {timeRange}\n{words} {keyword} {words}\nOrder total={price}|{words}\nNo trains will {word} between {city} and {word} from {anyTime} on {anyDate} until {anyDate}. {clause}. {clause}.|Your {keyword} {word} policy\nPolicy number {anyCode}\n{word} starts {anyDate} and ends {anyDate}. {clause}.|Reset your password with this link.`,
    'Ihre Bestellung {anyCode} wurde versandt. Lieferung am {anyDate}.|Rechnung {anyCode} vom {pastDate}, Betrag {price}|Ihr Termin am {anyDate} um {anyTime} ist bestätigt.|Ihr Paket liegt bis {anyDate} zur Abholung bereit.',
    'Votre commande {anyCode} a été expédiée. Livraison le {anyDate}.|Facture n° {anyCode} du {pastDate}, montant {price}|Votre rendez-vous du {anyDate} à {anyTime} est confirmé.',
    'Tu pedido {anyCode} está en camino. Entrega el {anyDate}.|Factura {anyCode}, fecha {pastDate}, importe {price}|Su cita del {anyDate} a las {anyTime} está confirmada.',
    'Il tuo ordine {anyCode} è stato spedito. Consegna il {anyDate}.|Fattura n. {anyCode} del {pastDate}, importo {price}|Appuntamento confermato per il {anyDate} alle {anyTime}.',
    'A sua encomenda {anyCode} foi enviada. Entrega em {anyDate}.|Fatura {anyCode}, data {pastDate}, valor {price}|A sua consulta de {anyDate} às {anyTime} está confirmada.',
    'Je bestelling {anyCode} wordt op {anyDate} bezorgd.|Factuur {anyCode} van {pastDate}, bedrag {price}|Je afspraak op {anyDate} om {anyTime} is bevestigd.',
  ],
  casualText: [
    `Are you free on {anyDate}? We could {words} at {anyTime}.|Remember to buy {word}, {word} and {word}.|I think we should look for a hotel or take the train, what do you think?|Shall we have dinner on {anyDate}? Maybe {anyTime}.|{words} on {anyDate}: {keyword} {words} between {anyTime} and {anyTime}, {word} said.|{noise} {noise}|Happy birthday! See you soon.|The {words} is {word} in the {words}.|Call me at {anyPhone} after {anyTime}.|The flight was long but the {word} is lovely.|We still need to book a restaurant for {word}.`,
    'Hast du am {anyDate} Zeit?|Wir sollten noch ein Hotel suchen.|Die {words} ist {word}.',
    'Tu es libre le {anyDate} ?|On prend le train ou la voiture ?|Le {words} est {word}.',
    '¿Puedes el {anyDate}?|Hay que buscar un hotel.|El {words} es {word}.',
    'Ci vediamo il {anyDate}?|Dobbiamo cercare un volo.|Il {words} è {word}.',
    'Podes no dia {anyDate}?|Temos de procurar um hotel.|O {words} é {word}.',
    'Kun je op {anyDate}?|We moeten nog een hotel zoeken.|De {words} is {word}.',
  ],
};
