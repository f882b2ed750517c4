import type { Grammar } from './Grammar';

/** One label per line: its name, then its alternatives in each language. */
const LABEL_TABLE = `
Code > Booking reference|Confirmation number|Confirmation|Confirmation code|Booking number|Reservation number|Booking ID|Reservation code|Reference|Ref.|Booking ref|Confirmation #|Booking no.|Reservation|Booking|Booking code|Your booking reference|Reference number|Reservation ID|Conf #|Trip ID > Buchungsnummer|Buchungscode|Reservierungsnummer|Bestätigungsnummer|Auftragsnummer|Buchungs-Nr.|Referenz > Numéro de réservation|Référence|Référence de dossier|N° de confirmation|Code de réservation|Dossier|Dossier voyage|Réservation n° > Número de reserva|Localizador|Código de reserva|Nº de confirmación|Referencia|Reserva > Numero di prenotazione|Codice prenotazione|Codice di conferma|Prenotazione n.|Riferimento > Número da reserva|Código de reserva|Referência|Localizador|Código de confirmação > Boekingsnummer|Reserveringsnummer|Boekingscode|Referentie|Bevestigingsnummer
Locator > PNR|Record locator|Airline confirmation|Airline reference|PNR No.|Airline booking code > PNR > PNR > Localizador > PNR|Codice PNR > Localizador > PNR
AgencyCode > Agency reference|Agency record locator|Travel agent booking number|Amadeus reference > Reisebüro-Buchungsnummer > Référence agence > Localizador de agencia > Codice agenzia > Código da agência > Referentie reisbureau
Hours > Opening hours|Hours of operation|Customer service|Call centre|Open|Help desk > Öffnungszeiten|Hotline > Horaires|Service client > Horario|Atención al cliente > Orari di apertura|Call center > Horário|Apoio ao cliente > Openingstijden|Klantenservice
weekdays > Mon-Fri|Monday to Sunday|daily|Sat|Mon - Sun > Mo-Fr|täglich|Sa > lun-ven|7j/7 > lun - dom|lunes a viernes > lun-sab > seg-sex > ma t/m vr|werkdagen
between > between > zwischen > entre > entre > tra > entre > tussen
filler > you|we|will|can|if|not|be|must|is|are|the|our|or|please|this|only > Sie|wir|nicht|ist|die|wird|bitte|nur > vous|nous|est|le|pas|ou|sur > se|puede|que|el|es|si > non|che|il|si|sono > que|pode|não|o|se > u|wij|niet|het|is|wordt
Order > Order number|Order #|Order ID|Itinerary #|Itinerary|{word} itinerary|Ticket number|E-ticket|Itinerary number|Ticket no.|Order|Order reference|Voucher > Bestellnummer|Ticketnummer > Numéro de commande|Billet n° > Número de pedido|Número de billete > Numero ordine|Numero biglietto > Número do pedido|Bilhete nº > Bestelnummer|Ticketnummer
OtherCode > PIN|PIN code|Member number|Frequent flyer number|Customer number|Invoice number|VAT number|Card number|Access code|Account no.|Promo code|Transaction ID|Payment reference|Receipt #|Loyalty ID|Tax ID|Fare code|License number > PIN-Code|Kundennummer|Rechnungsnummer|Steuernummer|IBAN > Code PIN|Numéro client|Facture n°|Code d'accès|Carte de fidélité > Código PIN|Número de cliente|Factura|Número de socio > Codice PIN|Codice cliente|Partita IVA|Fattura n. > Código PIN|Número de cliente|Fatura > Pincode|Klantnummer|Factuurnummer|BTW-nummer
CheckIn > Check-in|Check in|Arrival|Arrival date|Check-in date|Arrive|Arriving > Anreise|Check-in|Ankunft|Anreisedatum > Arrivée|Date d'arrivée > Entrada|Llegada|Fecha de entrada|Check-in > Arrivo|Check-in|Data di arrivo > Entrada|Check-in|Chegada > Aankomst|Inchecken|Aankomstdatum
CheckOut > Check-out|Checkout|Departure|Departure date|Check-out date|Depart|Departing > Abreise|Check-out|Abreisedatum > Départ|Date de départ > Salida|Fecha de salida|Check-out > Partenza|Check-out|Data di partenza > Saída|Check-out|Partida > Vertrek|Uitchecken|Vertrekdatum
Depart > Departure|Departs|Depart|Departing|Dep|Dep.|Leaves|Departure time > Abfahrt|Abflug|ab|ab|Abfahrtszeit > Départ|Heure de départ > Salida|Hora de salida > Partenza|Ora di partenza > Partida|Saída > Vertrek|Vertrektijd
Arrive > Arrival|Arrives|Arrive|Arriving|Arr|Arr.|Arrival time|Estimated arrival > Ankunft|an|an|Ankunftszeit > Arrivée|Heure d'arrivée > Llegada|Hora de llegada > Arrivo|Ora di arrivo > Chegada > Aankomst|Aankomsttijd
From > From|Origin|Departure|Departing from > Von|Start > De|Origine > Origen|Desde > Da|Partenza > De|Origem > Van
To > To|Destination|Arrival|Arriving at > Nach|Ziel > À|Destination > Destino|A > A|Destinazione > Para|Destino > Naar|Bestemming
Outbound > Outbound|Outward journey|Departure|Going out|Depart > Hinfahrt|Hinreise > Aller > Ida > Andata > Ida > Heenreis
Return > Return|Inbound|Return journey|Coming back|Returning > Rückfahrt|Rückreise > Retour > Vuelta > Ritorno > Volta > Terugreis
PickUp > Pick-up|Pickup|Pick up|Collection|Start > Abholung|Anmietung > Prise en charge|Retrait|Départ > Recogida > Ritiro > Levantamento|Retirada > Ophalen
DropOff > Drop-off|Return|Drop off|Return|End > Rückgabe > Restitution|Retour > Devolución > Riconsegna > Devolução > Inleveren
Date > Date|When|Date|Day > Datum|Wann > Date > Fecha|Día > Data|Giorno > Data|Dia > Datum|Wanneer
TravelDate > Date|Travel date|Date of journey|Departure date|Valid on > Datum|Reisedatum|Gültig am > Date|Date du voyage > Fecha|Fecha de viaje > Data|Data del viaggio > Data|Data da viagem > Datum|Reisdatum
Time > Time|Hour|Start time|Time|Starts > Uhrzeit|Zeit|Beginn > Heure|Horaire > Hora > Ora|Orario > Hora|Horário > Tijd|Aanvang
Address > Address|Location|Where > Adresse|Anschrift > Adresse|Lieu > Dirección > Indirizzo > Morada|Endereço > Adres|Locatie
Phone > Phone|Tel.|Telephone|Contact|Phone number|T > Telefon|Tel. > Téléphone|Tél. > Teléfono|Tel. > Telefono|Tel. > Telefone|Contacto > Telefoon|Tel.
Mobile > Mobile|Your phone|Guest phone|Fax > Mobil|Fax > Portable > Móvil > Cellulare > Telemóvel > Mobiel
Guest > Guest name|Name|Guest|Booked by|Lead guest|Reserved for > Name|Gast > Nom|Client > Nombre|Titular|Huésped > Nome|Ospite > Nome|Hóspede > Naam|Gast
Passenger > Passenger|Traveller|Passenger name|Name|Passengers > Reisender|Passagier|Name > Passager|Voyageur > Pasajero|Viajero > Passeggero > Passageiro > Passagier|Reiziger
People > guests|people|adults|persons > Personen|Erwachsene|Gäste > personnes|adultes > personas|adultos > persone|adulti > pessoas|adultos > personen|gasten
Total > Total|Total price|Amount paid|Taxes and fees|Price|Subtotal|Fare|VAT > Gesamtpreis|Summe|MwSt. > Total|Prix|Montant > Total|Precio|Importe > Totale|Prezzo > Total|Preço > Totaal|Prijs
Issued > Booking date|Booked on|Date of issue|Issued|Order date|Purchased|Payment date|Paid on|Reservation made on|Date of booking|Printed|Invoice date|Transaction date|Confirmation date|Ordered|Order placed|Processed|Created > Buchungsdatum|Gebucht am|Ausgestellt am|Bezahlt am > Date de réservation|Émis le|Date d'achat|Réservé le > Fecha de compra|Fecha de emisión|Reserva realizada el > Data di acquisto|Emesso il|Data prenotazione > Data de emissão|Data da compra > Boekingsdatum|Geboekt op|Betaald op
Validity > Valid until|Expires|Not valid after|Not valid before|Offer ends|Date of birth > Gültig bis > Valable jusqu'au > Válido hasta > Valido fino al > Válido até > Geldig tot
Duration > Duration|Travel time|Journey time|Total duration|Flight time > Dauer|Reisedauer|Fahrzeit > Durée > Duración > Durata > Duração > Reistijd|Duur
Boarding > Boarding|Boarding time|Gate closes|Check-in closes|Latest check-in|Check-in opens|Bag drop closes at|Check in by|Please arrive by|Boarding starts at|Check-in|Check-in at|Bag drop opens|Be at the gate by|Check-in deadline > Einstieg|Boarding|Check-in bis|Annahmeschluss > Embarquement|Fin d'enregistrement|Heure limite d'enregistrement > Embarque|Cierre de puertas|Facturación hasta > Imbarco|Chiusura gate > Embarque|Fecho do check-in > Instappen|Gate sluit|Inchecken tot
Layover > Layover|Connection time|Transfer|Change trains > Umstieg|Umsteigezeit > Correspondance|Escale > Escala|Transbordo > Scalo|Cambio > Conexão > Overstap
Seat > Seat|Seats > Sitzplatz|Platz > Place|Siège > Asiento|Plaza > Posto > Assento|Lugar > Stoel|Zitplaats
Class > Class|Cabin|Fare type > Klasse > Classe > Clase > Classe > Classe > Klasse
Route > Route|Journey|Trip|Itinerary|Your trip|Journey details > Strecke|Ihre Reise|Reiseverbindung > Trajet|Votre voyage > Trayecto|Tu viaje > Tratta|Il tuo viaggio > Trajeto|A sua viagem > Traject|Je reis
Flight > Flight|Flight number|Flight no.|Flight > Flug|Flugnummer > Vol|Numéro de vol > Vuelo|Nº de vuelo > Volo|Numero volo > Voo > Vlucht|Vluchtnummer
Train > Train|Train|Rail|Train no. > Zug|Bahn > Train > Tren > Treno > Comboio > Trein
Bus > Bus|Coach|Bus > Bus|Fernbus > Bus|Autocar > Autobús > Autobus|Pullman > Autocarro|Ônibus > Bus
Ferry > Ferry|Sailing|Crossing|Vessel|Ship > Fähre|Überfahrt|Schiff > Traversée|Navire|Ferry > Ferry|Buque|Travesía > Traghetto|Nave > Ferry|Navio|Travessia > Veerboot|Overtocht|Afvaart
Platform > Platform|Track|Carriage|Coach > Gleis|Wagen > Voie|Voiture > Andén|Coche > Binario|Carrozza > Plataforma|Carruagem > Spoor|Rijtuig
Operator > Operated by|Marketed by|Carrier > Durchgeführt von > Opéré par > Operado por > Operato da > Operado por > Uitgevoerd door
Baggage > Baggage|Checked bag|Luggage > Gepäck|Freigepäck > Bagages > Equipaje > Bagaglio > Bagagem > Bagage
Airport > Airport|Intl|International Airport > Flughafen > Aéroport > Aeropuerto > Aeroporto > Aeroporto > Luchthaven
Station > Station|Central|Central Station > Hbf|Bahnhof > Gare > Estación > Centrale|Stazione > Estação > Centraal
Port > Port|Harbour|Pier|Ferry Terminal > Hafen > Port > Puerto > Molo > Cais > Haven
Hotel > Hotel|Property|Accommodation|Hotel name|Property name|Hotel details|Your stay|Staying at > Hotel|Unterkunft > Hôtel|Établissement|Hébergement > Hotel|Alojamiento > Hotel|Struttura > Hotel|Alojamento > Hotel|Accommodatie
Room > Room|Room type|Double room|Dorm bed|Twin room|King bed|Entire apartment|Suite > Zimmer|Doppelzimmer > Chambre|Chambre double > Habitación|Habitación doble > Camera|Camera doppia > Quarto|Quarto duplo > Kamer|Tweepersoonskamer
Nights > nights|night > Nächte|Übernachtungen > nuits > noches > notti > noites > nachten
Car > Vehicle|Car|Car type|Your car|Car group > Fahrzeug|Mietwagen > Véhicule|Voiture > Vehículo|Coche > Veicolo|Auto > Viatura|Carro > Auto|Voertuig
Rental > car hire|car rental|rental|rental car > Mietwagen|Autovermietung > location de voiture > alquiler de coche > noleggio auto > aluguer de carro > huurauto|autohuur
Driver > Driver|Main driver|Mileage|Fuel policy > Fahrer > Conducteur > Conductor > Conducente > Condutor > Bestuurder
Restaurant > Restaurant|Restaurant|Where|Venue > Restaurant > Restaurant > Restaurante > Ristorante > Restaurante > Restaurant
Table > Table for|Party of|Party size|Covers|Dinner for|Diners > Tisch für > Table pour|Couverts > Mesa para|Comensales > Tavolo per|Coperti > Mesa para > Tafel voor
Event > Event|Tour|Activity|Show|Concert|Film > Veranstaltung|Konzert|Führung > Événement|Spectacle|Visite > Evento|Concierto|Visita > Evento|Spettacolo > Evento|Espetáculo > Evenement|Voorstelling
Venue > Venue|Location|Where|Meeting point > Ort|Halle > Lieu|Salle > Recinto|Lugar > Luogo|Sala > Local|Sala > Locatie|Zaal
Doors > Doors open|Doors|Last entry|Gates open > Einlass > Ouverture des portes > Apertura de puertas > Apertura porte > Abertura de portas > Deuren open
Admission > General admission|Standing|Adult entry|Row|Section|Stalls|Adult ticket > Eintritt|Reihe > Rang|Billet adulte > Entradas|Fila > Ingresso|Fila > Ingresso|Fila > Toegang|Rij
Ticket > ticket|tickets|e-ticket > Ticket|Fahrkarte > billet > billete > biglietto > bilhete > ticket
Booking > booking|reservation > Buchung|Reservierung > réservation > reserva > prenotazione > reserva > boeking|reservering
confirmed > is confirmed|has been confirmed|confirmed|is booked > ist bestätigt|wurde bestätigt > est confirmée > está confirmada|ha sido confirmada > è confermata > está confirmada > is bevestigd
your > Your > Ihre|Deine > Votre > Tu|Su > La tua|Il tuo > A sua|Sua > Je|Uw
to > to > nach > à|vers > a > a > para > naar
until > to|until|- > bis|bis zum > au|jusqu'à > al|hasta > al|fino al > a|até > tot|t/m
from > from > von|vom > de|du > de|del|desde > da|dal > de > van
since > from|after > ab > à partir de|dès > a partir de las|desde las > dalle > a partir das > vanaf
by > until|before|by > bis > avant|jusqu'à > hasta las|antes de las > entro le|fino alle > até às > tot|voor
on > on|on|for > am|für den > le|pour le|du > el|para el > il|per il|del > em|no dia|para > op|voor
at > at > um > à > a las > alle|alle ore > às > om
in > at|at|with|for|in > im|bei|in > à|au|chez > en|en el > presso|da|al > no|na|em > bij|in
inCity > in > in > à > en > a > em > in
for > for > für > pour > para > per > para > voor
and > and > und > et > y > e > e > en
is > is > lautet|ist > est > es > è > é > is
`;

export const LABEL_RULES: Grammar = Object.fromEntries(
  LABEL_TABLE.trim()
    .split('\n')
    .map(line => line.split(' > '))
    .map(([name, ...translations]) => [name, translations]),
);
