export const bookings = {
  title: 'Smart Paste',
  textLabel: 'Booking confirmation',
  textPlaceholder:
    'Paste an email or a message about a hotel, flight, train, bus, ferry, rental car, restaurant or event.',
  pasteClipboard: 'Paste from clipboard',
  clipboardEmpty: 'Nothing to paste. Copy the confirmation first, or paste it into the box.',
  privacy:
    'Read on this device, even offline. It understands English, German, French, Spanish, Italian, Portuguese and Dutch.',
  extract: 'Extract',
  save_one: 'Save card',
  save_other: 'Save {{count}} cards',
  found_one: 'Found 1 booking. The pasted text is kept in its notes.',
  found_other:
    'Found {{count}} bookings. Each becomes its own card, with the pasted text in its notes.',
  notFound:
    'No booking found in this text. It’s kept in the notes below, so you can fill in the card yourself.',
  editText: 'Edit text',
  proposals: 'Cards found',
  leaveOut: 'Leave this card out',
  uncertain: 'Please check against the original: {{fields}}.',
  fallbackTitle: 'Pasted note',
};
