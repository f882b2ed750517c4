/**
 * Finer meanings, which the rules read and the models do not. A word can have a concept and a tag:
 * "subtotal" is a `payment` word, and "New" is a plain word of "New York".
 */
export const TAG_WORDS = {
  total: `total totals sum gesamt* summe endpreis endbetrag insgesamt totale complessivo totaal*`,
  price: `price amount paid pay payment payable cost costs fare airfare charged preis betrag bezahlt fahrpreis flugpreis mietpreis reisepreis rechnungsbetrag prix montant paye regle tarif precio importe pagado pagar tarifa prezzo importo pagato tariffa preco valor pago prijs bedrag betaald betalen`,
  surcharge: `subtotal sub tax taxes vat gst fee fees deposit balance discount saving savings saved insurance excess base net surcharge remaining penalty gift zwischensumme mwst ust steuer steuern gebuhr* anzahlung kaution rabatt netto kurtaxe versicherung sous tva taxe frais acompte caution remise ht assurance iva impuestos tasas descuento deposito fianza seguro tasse tassa imposta sconto caparra subtotale imponibile taxa taxas impostos desconto btw subtotaal korting toeslag* borg aanbetaling toeristenbelasting`,
  including: `incl inc including includes included inclusive inkl inklusive dont ttc inclus incluses comprises incluido incluidos incluidas incluye incluso inclusa incluse inclusief`,
  perUnit: `per pro par por each nightly average avg pp`,
  free: `free penalty-free refundable full kostenlos* kostenfrei* gratuit* gratis kosteloos`,
  cancelled: `cancelled canceled storniert annulliert gestrichen abgesagt annule annulee annules annulees supprime cancelada cancelado anulada anulado cancellata cancellato annullata annullato geannuleerd`,
  changed: `changed change changes modified amended rescheduled retimed rebooked moved delayed postponed geandert anderung* umgebucht umbuchung verschoben flugplananderung flugzeitenanderung fahrplananderung modifie modifiee modification changement reporte decale cambio cambiado modificado modificada modificacion reprogramado modificato modificata modifica variazione alterado alterada alteracao gewijzigd wijziging omgeboekt`,
  revised: `new updated revised now current alternative neu neue neuer neuen neues jetzt aktuell* nouveau nouveaux nouvel nouvelle desormais nuevo nueva nuevos ahora nuovo nuova nuovi novo nova novos agora nieuw nieuwe`,
  superseded: `previous previously original originally old was former formerly instead ursprunglich* bisher* vorher* alt alte alter statt ancien* initial initiale initialement anterior antiguo precedente originale originario vecchio antigo oorspronkelijk* oude vorige`,
  conditional: `if unless should can cannot may might will must be not no non when once case otherwise or wenn falls sofern kann konnen werden nicht si peut peuvent pourra sera cas pas ne puede podra caso se puo potra verra essere pode podera nao als indien kan kunnen worden niet`,
  honorific: `mr mrs ms miss mstr dr herr herrn frau mme mlle monsieur madame sr sra srta sig dhr mevr heer mevrouw`,
  traveler: `driver renter customer fahrer hauptfahrer conducteur conductor conducente condutor bestuurder guests gaste huespedes ospiti hospedes gasten`,
  seatLabel: `pl place places platze sitzplatze sitzplatzreservierung liegeplatz liegeplatze berth berths cnf sieges asientos plazas butaca posti lugar lugares assentos poltrona plaats stoelen zitplaatsen`,
  passLabel: `zone group grp seq sequence status boards gruppe groupe grupo zona`,
  seller: `expedia agoda airbnb vrbo hostelworld hotwire priceline orbitz travelocity kayak trivago tripadvisor hrs ctrip opentable thefork lafourchette resy quandoo sevenrooms tock tablecheck zenchef resdiary bookatable ticketmaster eventbrite eventim axs getyourguide viator klook tiqets trainline omio rentalcars google facebook instagram whatsapp paypal wallet`,
  amenity: `wifi wi fi wlan parking parkplatz smoking nonsmoking nichtraucher conditioning klimaanlage bathroom shower dusche tv minibar hairdryer balcony balkon towels linen pets gym fitness deluxe superior single einzelzimmer queen king guarantee guaranteed genius stars gearbox admission standing vip`,
};

/** The concept of a word that a language's table lists only under its tag. */
export const TAG_CONCEPTS: Record<string, string> = {
  total: 'payment',
  price: 'payment',
  surcharge: 'payment',
  cancelled: 'cancellation',
  superseded: 'previous',
  conditional: 'prose',
  honorific: 'greeting',
};
