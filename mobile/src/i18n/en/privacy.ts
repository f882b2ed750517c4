export const privacy = {
  title: 'Privacy',
  promise: {
    title: 'No tracking. No ads.',
    message:
      'Stopfolio has no advertising, analytics or crash reporting, and never asks for your location. Receipts and pasted bookings are read on this device. Your trips stay here unless you turn on sync or share them.',
  },
  stayOffline: {
    title: 'Stay offline',
    description:
      'Stopfolio won’t contact its server or load live maps. Everything saved keeps working.',
  },
  purposesTitle: 'What is sent',
  purposesNote:
    'These go only to your Stopfolio server. Like any server it sees your internet address, and your sign-in if you have one. It keeps no record of who looked up what.',
  purposes: {
    sync: {
      title: 'Sync',
      description:
        'Only when you sign in: your email, trips, documents, photos and Emergency Card. Whoever runs the server can read them.',
    },
    placeSearch: {
      title: 'Place search',
      description: 'The place or address you enter, and the rough area of its stop.',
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
  },
  activity: {
    title: 'Recent network activity',
    note: 'This list is kept only on this device.',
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
    evictable:
      'This browser may clear Stopfolio’s data when space runs low. Install the app from the address bar, turn on sync, or export a copy.',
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
