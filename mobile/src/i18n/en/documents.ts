export const documents = {
  kinds: {
    passport: 'Passport',
    boarding: 'Boarding pass',
    receipt: 'Receipt',
    visa: 'Visa',
    insurance: 'Insurance',
    other: 'Other',
  },
  list: {
    title: 'Documents',
    add: 'Add document',
    emptyTitle: 'No documents yet',
    emptyMessage: 'Keep your passport, visas and insurance here, ready to show with no connection.',
    groups: {
      thisTrip: 'For this trip',
      oneTrip: 'For one trip',
      allTrips: 'For all trips',
      receipts: 'Receipts',
    },
    fileCount_one: '{{count}} file',
    fileCount_other: '{{count}} files',
  },
  expiry: {
    expired: 'Expired {{date}}',
    expiring_zero: 'Expires today',
    expiring_one: 'Expires tomorrow',
    expiring_other: 'Expires in {{count}} days',
    valid: 'Valid until {{date}}',
  },
  passportWarning: {
    badge: 'Check passport',
    beforeTripEnd: '“{{title}}” is only valid until {{date}}, before this trip ends.',
    withinSixMonths:
      '“{{title}}” expires on {{date}}, less than six months after this trip ends. Many countries ask for six months.',
  },
  editor: {
    newTitle: 'New document',
    editTitle: 'Edit document',
    numberHelp: 'Hidden until you tap it.',
    allTrips: 'All trips',
    noExpiry: 'None',
    reminderLead_zero: 'On the day',
    reminderLead_one: '{{count}} day before',
    reminderLead_other: '{{count}} days before',
  },
  detail: {
    delete: 'Delete document',
    showNumber: 'Show document number',
    copyNumber: 'Copy document number',
    noPages: 'Add a scan, photo or PDF',
    reminderScheduled: 'Reminder scheduled for {{date}} at {{time}}',
    reminderSent: 'You were reminded on {{date}}',
  },
  reminder: {
    titles: {
      passport: 'Passport expires soon',
      boarding: 'Boarding pass expires soon',
      receipt: 'Receipt expires soon',
      visa: 'Visa expires soon',
      insurance: 'Insurance expires soon',
      other: 'A document expires soon',
    },
    body: 'It’s valid until {{date}}.',
  },
  notifications: {
    section: 'Notifications',
    permission: 'Permission',
    status: { granted: 'Allowed', denied: 'Blocked', undetermined: 'Off' },
    description: {
      granted: 'You’re reminded before a document expires or free cancellation ends.',
      denied:
        'Notifications are blocked, so expiry dates and deadlines show only as badges. Allow them in your device or browser settings.',
      undetermined:
        'Turn on notifications to be reminded before a document expires or free cancellation ends.',
    },
    browserNote: 'On a computer, reminders appear while Stopfolio is open.',
    turnOn: 'Turn on notifications',
    openSettings: 'Open Settings',
    documents: 'Documents and reminders',
    channels: {
      documentExpiry: 'Document expiry',
      cancellation: 'Free cancellation',
      countdown: 'Trip countdown',
    },
  },
};
