import type { Language } from './Language';

export const EUROPEAN_LANGUAGES: Language[] = [
  {
    codes: ['sv', 'da', 'nb'],
    weekdays: `söndag/søndag/sön/søn måndag/mandag tisdag/tirsdag/tis/tir onsdag/ons torsdag/tor/tors fredag/fre lördag/lørdag/lör/lør`,
    words: `booking: bokning* bestilling* reservasjon* bordsbokning; booked: bokat bokad bestilt reserveret reservert
      confirmation: bekräftelse* bekræftelse* bekreftelse*; confirmed: bekräftad bekræftet bekreftet; reference: referens referanse; codeLabel: kode
      order: ordre; ticket: biljett* billett* billetter; issued: köpt købt kjøpt utfärdad udstedt utstedt; validity: giltig gyldig gäller
      checkIn: incheckning* indtjekning innsjekk*; checkOut: utcheckning udtjekning utsjekk*
      depart: avgång* avgår avresa afgang* afrejse avreise; arrive: ankomst* ankommer framme; outbound: utresa udrejse utreise; return: retur hemresa återresa hjemrejse hjemreise
      pickUp: upphämtning hämtas afhentning henting; dropOff: återlämning aflevering tilbakelevering; boarding: ombordstigning; duration: restid rejsetid reisetid; layover: byte skift bytte
      dateLabel: dato; timeLabel: tid tidspunkt klokkeslett; address: adress plats sted; name: namn navn; person: resenär* passager* rejsende reisende passasjer* gæst gjest
      lodging: hotell* vandrarhem vandrerhjem; room: rum dubbelrum enkelrum værelse dobbeltværelse dobbeltrom; night: natt nätter nat nætter netter; stay: vistelse ophold opphold
      flight: flyg flygning flyvning flyreise; airport: flygplats lufthavn flyplass; train: tåg snabbtåg tog lyntog regiontog; carriage: vagn vogn; platform: spår spor; station: stasjon centralstation
      bus: buss; ferry: färja færge ferge fartyg skib; port: hamn havn; rental: hyrbil lejebil leiebil; restaurant: restaurang; table: bord; event: konsert koncert föreställning forestilling
      party: personer gäster gæster gjester vuxen vuxna voksen voksne; seat: plats sittplats plads sæde sete plass; travelClass: klass; journey: resa rejse; street: gata gade gate vei
      total: totalt totalpris summa samlet alt; price: pris belopp beløb beløp betalt; surcharge: moms mva avgift gebyr; including: varav heraf herav
      cancellation: avbok* afbestil* avbestil*; cancelled: avbokad avbokats inställt inställd annulleret aflyst kansellert avbestilt; free: fri kostnadsfri
      changed: ändrad ändrats ændret endret; revised: ny nya nye; superseded: tidigare tidligere; conditional: om hvis kan inte ikke
      from: från fra; to: till til; until: senast senest innan før; at: kl klockan på hos; in: i; and: och og; with: med; copula: är er har; possessive: din ditt dit dina dine
      greeting: hej hei hälsningar hilsen; thanks: tack tak takk; welcome: välkommen velkommen`,
  },
  {
    codes: ['fi'],
    weekdays: `sunnuntai/su maanantai/ma tiistai/ti keskiviikko/ke torstai/to perjantai/pe lauantai/la`,
    words: `booking: varaus varauks*; confirmation: vahvistus; confirmed: vahvistettu; reference: tunnus; order: tilaus tilauks*; ticket: lippu* matkalippu*
      checkIn: sisäänkirjautuminen; checkOut: uloskirjautuminen; depart: lähtö* lähtee; arrive: saapuminen saapuu perillä tulo*; outbound: meno*; return: paluu*
      dateLabel: päivä päivämäärä; timeLabel: aika; address: osoite; name: nimi; person: matkustaja*; phone: puhelin puh; lodging: hotelli; room: huone; night: yö yötä
      flight: lento; airport: lentoasema; train: juna*; carriage: vaunu; platform: raide; station: asema; ferry: laiva; port: satama; restaurant: ravintola; table: pöytä*; seat: paikka istumapaikka
      party: aikuinen aikuista henkilöä; journey: matka matkasi; total: yhteensä kokonaishinta; price: hinta maksettu; surcharge: alv; cancellation: peruut*; cancelled: peruttu peruutettu
      at: klo; and: ja; thanks: kiitos; welcome: tervetuloa`,
  },
  {
    codes: ['pl'],
    weekdays: `niedziela/niedz/ndz poniedziałek/pon wtorek/wt środa/śr czwartek/czw piątek/pt sobota/sob`,
    words: `booking: rezerwacj*; confirmation: potwierdzeni*; confirmed: potwierdzon* potwierdzamy; number: numer; order: zamówieni*; ticket: bilet*; issued: zakup* wystawi*; validity: ważny
      checkIn: zameldowani*; checkOut: wymeldowani*; depart: odjazd* wyjazd* wylot* odlot*; arrive: przyjazd* przylot*; return: powrót; pickUp: odbiór; dropOff: zwrot
      timeLabel: godzina czas; name: imię nazwisko; person: pasażer* podróżn* gość; property: obiekt*; room: pokój; night: noc noce nocy; stay: pobyt*
      flight: lot lotu; airport: lotnisko; train: pociąg*; platform: peron tor; station: stacja dworzec główny główna centralna; ferry: prom; car: samochód; restaurant: restauracj*; table: stolik*; event: koncert wydarzenie
      party: osoby osób dorosłych; seat: miejsce miejsca; row: rząd; travelClass: klasa; journey: podróż* trasa relacja; street: ul ulica aleja aleje plac rynek
      total: razem suma łącznie łączna całkowita; price: cena kwota zapłaty zapłacono; surcharge: ptu podatek; cancellation: anulow* odwoła*; cancelled: anulowana anulowany odwołany odwołana; free: bezpłatn*
      changed: zmiana zmienion*; revised: nowy nowa; superseded: poprzedni*; conditional: jeśli może nie
      from: od z; to: do; at: o godz; in: w; and: i; for: dla; copula: jest została został; possessive: twoja twój; greeting: witaj szanown*; thanks: dziękujemy`,
  },
  {
    codes: ['cs', 'sk'],
    weekdays: `neděle/ne pondělí/po úterý/út středa/st čtvrtek/čt pátek/pá sobota/so`,
    words: `booking: rezervac* rezervační; confirmation: potvrzení; confirmed: potvrzena potvrzujeme; number: číslo č; order: objednávk*; ticket: jízdenk* letenk* vstupenk* lístok; issued: nákup* vystaven*; validity: platí platnost
      depart: odjezd* odlet* odchod*; arrive: příjezd* přílet* príchod*; return: zpět zpáteční; timeLabel: čas; address: adresa; name: jméno; person: cestující
      lodging: penzion; property: ubytování; room: pokoj; night: noc noci nocí; stay: pobyt*; flight: let letu; airport: letiště; train: vlak*; carriage: vůz vozeň; platform: nástupiště kolej; station: stanice nádraží zastávka hl
      restaurant: restaurac*; table: stůl; party: osoby osob dospělý dospělí; seat: místo místa sedadlo sedadla miesto; row: řada; travelClass: třída; journey: cesta trasa spoj; street: ulice náměstí nám
      total: celkem celková spolu; price: cena částka zaplaceno; surcharge: dph poplatek; cancellation: zruš*; cancelled: zrušena zrušen stornována; free: zdarma bezplatn*
      changed: změna; revised: nový nová; superseded: původní; conditional: pokud lze nelze
      from: od z ze; to: do; in: v ve; for: pro; copula: je byla byl; possessive: vaše vaši váš; greeting: dobrý vážen*; thanks: děkujeme`,
  },
  {
    codes: ['tr'],
    weekdays: `pazar pazartesi salı çarşamba perşembe cuma cumartesi`,
    words: `booking: rezervasyon*; confirmation: onay onayı; confirmed: onaylandı; number: numarası; codeLabel: kodu; ticket: bilet*; checkIn: giriş; checkOut: çıkış; depart: kalkış; arrive: varış
      origin: nereden; destination: nereye; outbound: gidiş; return: dönüş; dateLabel: tarih*; timeLabel: saat*; person: yolcu misafir; lodging: otel; room: oda; night: gece
      flight: uçuş*; airport: havalimanı; platform: peron; station: otogar*; bus: otobüs; seat: koltuk; party: kişi yetişkin; street: cad caddesi sok sokak mah
      total: toplam; price: tutar* ücret* fiyat*; cancellation: iptal; greeting: sayın; thanks: teşekkür*`,
  },
  {
    codes: ['hu'],
    weekdays: `vasárnap hétfő kedd szerda csütörtök péntek szombat`,
    words: `booking: foglalás*; confirmation: visszaigazolás*; number: szám száma azonosító; ticket: jegy menetjegy; checkIn: bejelentkezés; checkOut: kijelentkezés; depart: indulás távozás; arrive: érkezés
      origin: honnan; destination: hová; address: cím; name: név; person: utas vendég; room: szoba; night: éjszaka; flight: járat*; train: vonat; carriage: kocsi; seat: ülőhely hely; street: utca út tér körút
      total: összesen végösszeg; price: ár fizetendő; cancellation: lemond*; greeting: kedves; thanks: köszönjük`,
  },
  {
    codes: ['ru', 'uk'],
    weekdays: '',
    words: `booking: брон*; confirmation: подтверждение підтвердження; confirmed: подтверждено підтверджено; number: номер; codeLabel: код; order: заказ* замовлення; ticket: билет* квиток
      checkIn: заезд* заїзд*; checkOut: выезд* виїзд*; depart: отправлени* вылет* відправлення; arrive: прибыти* прилет* прилёт* прибуття; origin: откуда; destination: куда призначення
      dateLabel: дата; timeLabel: время час; address: адрес*; phone: телефон; person: пассажир* пасажир* гость; lodging: отель отеле гостиниц* готель; night: ночь ночи ночей
      flight: рейс*; airport: аэропорт; terminal: терминал; train: поезд* поїзд*; carriage: вагон; station: вокзал; bus: автобус; seat: место места місце; street: ул улица вул проспект
      total: итого всего разом; price: стоимость цена сумма вартість; cancellation: отмен* скасув*; cancelled: отменено отменен скасовано
      from: с из; until: до; in: в; possessive: ваш ваше ваша; thanks: спасибо дякуємо`,
  },
  {
    codes: ['el'],
    weekdays: '',
    words: `booking: κράτηση*; confirmation: επιβεβαίωση; number: αριθμός; codeLabel: κωδικός; ticket: εισιτήρι*; depart: αναχώρηση*; arrive: άφιξη*; dateLabel: ημερομηνία; timeLabel: ώρα
      address: διεύθυνση; person: επιβάτ*; lodging: ξενοδοχείο; room: δωμάτιο; flight: πτήση; ferry: πλοίο; port: λιμάνι; seat: θέση; journey: δρομολόγιο; total: σύνολο; price: τιμή; from: από; to: προς`,
  },
];
