export const pro = {
  title: 'Stopfolio Pro',
  subtitle: 'No ads, no tracking',
  example: 'Example',
  previewLabel: '{{feature}} preview',
  featureList: 'Everything in Pro',
  features: {
    receiptScan: {
      title: 'Receipt scanner',
      description:
        'Photograph a receipt and the expense fills itself in. It’s read on your device, even offline.',
    },
    smartPaste: {
      title: 'Smart Paste',
      description:
        'Add a booking’s email, PDF or screenshot and get a finished card. It’s read on your device.',
    },
    flightStatus: {
      title: 'Flight status',
      description: 'Check delays, gates and cancellations right on your flight card.',
    },
    routeMap: {
      title: 'Route maps',
      description: 'See your whole route on one map, also when there’s no signal.',
    },
    widgets: {
      title: 'Widgets',
      description:
        'Your countdown and packing progress on your phone’s Home and Lock Screen, with a Live Activity on iPhone.',
    },
    pdfExport: {
      title: 'PDF export',
      description:
        'A day-by-day itinerary for family and embassies, and an expense report with every receipt.',
    },
  },
  previews: {
    receipt: {
      merchant: 'Café Aurora',
      text: 'CAFÉ AURORA\n2 Pastel de nata   3,20\n1 Bacalhau        20,20\nTOTAL EUR         23,40',
      caption: 'Food · Jun 4',
      total: '€23.40',
    },
    paste: {
      text: 'Dear guest, your stay at Casa do Rio from 3 to 7 June is confirmed. Your booking number is HX48-20931.',
      hotel: 'Casa do Rio',
      caption: '4 nights · HX48-20931',
    },
    flight: {
      number: 'ZZ 410',
      origin: 'LIS',
      destination: 'BCN',
      departure: '10:45 · Gate 22',
      arrival: '13:40',
      status: 'Delayed 25 min',
    },
    route: {
      first: 'Lisbon',
      second: 'Porto',
      third: 'Madrid',
      fourth: 'Barcelona',
      saved: 'Saved offline',
    },
    widgets: {
      trip: 'Iberia',
      dayCount: '12',
      daysToGo: 'days to go',
      packing: 'Packing',
      percent: '60%',
      nextCard: 'Flight to Lisbon',
      countdown: 'Leaves in 2:14',
    },
    expenses: {
      title: 'Iberia: expenses',
      firstHeading: 'Total €203.40',
      firstText: '1  Café Aurora   €23.40\n2  Casa do Rio  €180.00',
      secondHeading: 'Receipts',
      secondText: 'No. 1 and No. 2 attached',
    },
    pdf: {
      title: 'Iberia, June 3–12',
      firstHeading: 'Day 1 · Lisbon',
      firstText: '08:15  Flight LHR – LIS\n15:00  Casa do Rio',
      secondHeading: 'Day 5 · Porto',
      secondText: '09:39  Train, coach 4',
    },
  },
  plans: {
    title: 'Choose a plan',
    price: {
      D_one: '{{price}} a day',
      D_other: '{{price}} every {{count}} days',
      W_one: '{{price}} a week',
      W_other: '{{price}} every {{count}} weeks',
      M_one: '{{price}} a month',
      M_other: '{{price}} every {{count}} months',
      Y_one: '{{price}} a year',
      Y_other: '{{price}} every {{count}} years',
    },
    buy: 'Buy for {{price}}',
    renewal: 'Renews automatically. Cancel any time.',
    termsTitle: 'Subscription terms',
    terms:
      'Payment is charged to your App Store or Google Play account. The subscription renews at the same price unless you cancel in your store account at least 24 hours before the period ends. If Pro ends, everything you saved stays readable.',
    unavailable: 'The store can’t be reached, so prices aren’t available. Check your connection.',
  },
  terms: {
    title: 'Terms of use',
    license:
      'You may use Stopfolio on your own devices. The standard license terms of the store where you got it also apply, and that store handles refunds.',
    data: 'What you put in Stopfolio is yours, and you can export it at any time. Keep a backup, or turn on sync.',
    accuracy:
      'Stopfolio is provided as it is, as far as the law allows. Check what it reads from bookings and receipts, and its times, rates, translations and emergency numbers, before you rely on them.',
  },
  includedByServer: 'Every account on this server has Pro. Sign in to use it.',
  restore: 'Restore purchase',
  privacy: 'Privacy',
  continue: 'Continue',
  buyOnPhone:
    'Buy Pro in Stopfolio on your phone. Sign in to the same account here to use it on this computer.',
  outcomes: {
    purchased: 'Pro is unlocked. Thank you!',
    restored: 'Pro is restored.',
    pending: 'Your purchase is waiting for approval. Pro unlocks as soon as it goes through.',
    purchaseFailed:
      'The purchase didn’t go through. If the store charged you, use Restore purchase.',
    nothingToRestore: 'No active Pro subscription was found for this account.',
    restoreFailed: 'Your purchase couldn’t be checked. Check your connection and try again.',
  },
  status: {
    active: 'Pro is active',
    activeUntil: 'Valid through {{date}}',
    manage: 'Change or cancel it in your App Store or Google Play account.',
    free: 'Get Pro',
    freeDescription: 'Receipt scanner, Smart Paste, PDF export and more.',
    lapsed: 'Pro has ended',
    lapsedDescription: 'Everything you saved stays readable.',
  },
};
