export const widgets = {
  title: 'Countdown and widgets',
  notification: {
    title: 'Lock Screen countdown',
    description:
      'A month, two weeks and every day of the last week before a trip, and eight hours before each departure.',
    denied: 'The countdown needs notifications, which are turned off for Stopfolio.',
    openSettings: 'Open phone settings',
  },
  liveActivity: {
    title: 'Live Activity',
    description:
      'A running timer, once you open Stopfolio in the last eight hours before a departure.',
  },
  homeScreen: {
    title: 'Widgets',
    unlocked: 'Touch and hold your Home Screen, then add a Stopfolio widget.',
    locked: 'Days to go, packing progress and your next booking on the Home Screen.',
  },
  proCaption: 'Pro',
  checkIn: 'Check-in {{time}}',
  checkOut: 'Check-out {{time}}',
  end: 'Ends {{time}}',
  shortcut: {
    nextTrip: 'Next trip',
    packing: 'Packing',
    noTrip: 'No upcoming trips',
    plan: 'Plan a trip',
  },
};
