export const emergency = {
  title: 'Emergency',
  editTitle: 'Emergency info',
  edit: 'Edit emergency info',
  country: 'Emergency numbers for',
  chooseCountry: 'Choose a country',
  noNumbers: 'No local numbers to show. From a mobile phone, try 112 or 911.',
  services: { police: 'Police', ambulance: 'Ambulance', fire: 'Fire' },
  call: 'Call {{name}}, {{number}}',
  tripContacts: 'Trip contacts',
  medical: 'Medical',
  rhesus: { positive: '+ (positive)', negative: '− (negative)' },
  insurance: 'Insurance',
  empty: {
    title: 'Help others help you',
    message: 'Add your name, who to call, your blood type, allergies, medications and insurance.',
    action: 'Add emergency info',
  },
  translation: {
    label: 'Also show in',
    none: 'English only',
    notice:
      'An AI model wrote these translations, and no doctor or translator has checked them. Only common allergies and medicines are translated, without doses.',
  },
  errors: { birthDateInFuture: 'This date is in the future.' },
  addContact: 'Add contact',
  removeContact: 'Remove contact {{number}}',
};
