export const bookings = {
  title: 'Add booking',
  files: {
    choose: 'Choose files',
    chooseImages: 'Choose screenshots',
    dropHint: 'Or drop them here: emails, PDFs, Wallet passes, calendar files or screenshots.',
    shareHint:
      'For an email, PDF, Wallet pass or calendar file, share it to Stopfolio from its app.',
  },
  reading: 'Reading on this device…',
  locked:
    'Reading emails, PDFs and pictures is Smart Paste, a part of Pro. Passes, calendar files and barcodes are free.',
  unlock: 'See Pro',
  trip: 'Add to',
  newTrip: 'A new trip',
  addStop: 'Add {{name}} as a stop',
  outcomes: {
    added: 'New card',
    updated: 'Updates your card',
    cancelled: 'Cancels your card',
    unchanged: 'Already here',
  },
  addSeparately: 'Add as a separate card',
  doneEditing: 'Show as ticket',
  textLabel: 'Booking confirmation',
  textPlaceholder:
    'Paste an email or a message about a hotel, flight, train, bus, ferry, rental car, restaurant or event.',
  pasteClipboard: 'Paste from clipboard',
  clipboardEmpty: 'Nothing to paste. Copy the confirmation first, or paste it into the box.',
  privacy: 'Smart Paste reads on this device, even offline. Nothing is sent anywhere.',
  extract: 'Extract',
  save_zero: 'Done',
  save_one: 'Save card',
  save_other: 'Save {{count}} cards',
  notFound_one:
    'No booking found. What you added is kept on the card below, so you can fill it in yourself.',
  notFound_other:
    'No booking found in {{count}} files. Each is kept on a card, so you can fill it in yourself.',
  editText: 'Edit text',
  leaveOut: 'Leave out {{title}}',
  uncertain: 'Please check against the original: {{fields}}.',
  fallbackTitle: 'Pasted note',
};
