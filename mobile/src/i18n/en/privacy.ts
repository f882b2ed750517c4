export const privacy = {
  title: 'Privacy',
  promise: {
    title: 'No tracking. No ads.',
    message:
      'Stopfolio has no advertising, analytics or crash reporting, and never asks for your location. Receipts, bookings and passports are read on this device, and sync is end-to-end encrypted. Place names and addresses are looked up through your server, unless you switch that off below.',
  },
  stayOffline: {
    title: 'Stay offline',
    description:
      'Stopfolio won’t contact its server or load live maps. Everything saved keeps working.',
  },
  purposesTitle: 'What is sent',
  purposesNote:
    'These go only to your Stopfolio server. Like any server it sees your internet address. Only sync carries your sign-in.',
  purposes: {
    sync: {
      title: 'Sync',
      description:
        'Only when you sign in: your trips, documents, photos and Emergency Card, encrypted on this device. The server sees your email, any Pro purchase, and each item’s kind, size and edit times.',
    },
    placeSearch: {
      title: 'Place search',
      description:
        'The places you search for, the names of your stops, and each card’s address with the rough area of its stop.',
    },
    mapTiles: { title: 'Map images', description: 'The map area around your stops and addresses.' },
    weather: { title: 'Weather', description: 'Each stop’s position, rounded to about 1 km.' },
    rates: {
      title: 'Exchange rates',
      description:
        'Nothing about you. All rates are downloaded at once, and amounts are converted here.',
    },
    flightStatus: {
      title: 'Flight status',
      description: 'The flight number and date, when you tap “Check status”.',
    },
    scanner: {
      title: 'Receipt scanner',
      description:
        'Downloads the scanner once, and the alphabets that your stops need, such as Thai or Greek.',
    },
    signOut: { title: 'Signing out' },
  },
  activity: {
    title: 'Recent network activity',
    note: 'This list is kept only on this device.',
    browserNote:
      'This list is kept only on this device. Your browser also downloads the app itself and its updates, which Stopfolio can’t switch off.',
    empty: 'Nothing has been sent or received.',
    showAll: 'Show all',
    size: '{{sent}} sent · {{received}} received',
  },
  platforms: {
    title: 'Apple and Google',
    note: 'On a phone or tablet they are involved in four things. On a computer, in none.',
    maps: {
      title: 'Live maps',
      description:
        'Apple or Google sees the area on the map. You’re asked first; otherwise a built-in outline map is used.',
    },
    scanner: {
      title: 'Google’s scanner on Android',
      description:
        'Optional. It works on the device but reports its use to Google. Stopfolio’s own scanner doesn’t.',
    },
    purchases: {
      title: 'Purchases',
      description:
        'The App Store or Google Play sells Pro and confirms whether you have it. It never sees your trips.',
    },
    backup: {
      title: 'Your phone’s backup',
      description:
        'If it’s on, it includes your trips, and on an iPhone their photos and scans. Your sign-in is left out.',
    },
  },
  device: {
    title: 'This device',
    note: 'Your data is protected by this device’s own encryption and screen lock.',
  },
  erase: {
    title: 'Erase this device',
    description: 'Removes all trips, files, reminders and your sign-in.',
    question: 'Erase everything on this device?',
    message:
      'This can’t be undone. Whatever has already synced stays in your account; everything else is gone for good.',
    unconfirmedMessage: 'This can’t be undone.',
    confirm: 'Erase everything',
    done: 'Everything was erased from this device.',
    failed: 'Some data couldn’t be erased. Please try again.',
  },
};
